import { runExpo } from "./expo-offline";

runExpo("dev", process.argv.slice(2));
