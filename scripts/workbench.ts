import { runExpo } from "./expo-offline";

process.exit(runExpo("dev", process.argv.slice(2)));
