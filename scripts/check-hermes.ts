import ts from "typescript";

/** What Node and Chromium have and the phones' JavaScript engine has not. */
const MISSING = [
  /^Intl\.(Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat|Locale)$/,
  /\.(toSorted|throwIfAborted|fromAsync|isWellFormed|toWellFormed|toBase64|fromBase64)$/,
  /^(AbortSignal\.(reason|timeout|any|abort)|(Object|Map)Constructor\.groupBy)$/,
  /\bIteratorObject\.(map|filter|flatMap|take|drop|reduce|toArray|forEach|some|every|find)$/,
  /^(Readonly)?Set\.(union|intersection|difference|symmetricDifference|is(Subset|Superset)Of|isDisjointFrom)$/,
  /^(global\.)?(Buffer|FinalizationRegistry|crypto|document|localStorage|window)$/,
];

const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
const { options } = ts.parseJsonConfigFileContent(config, ts.sys, ".");
const program = ts.createProgram([process.argv[2] ?? "index.ts"], options);
const checker = program.getTypeChecker();

function visit(node: ts.Node): void {
  const symbol = ts.isIdentifier(node) ? checker.getSymbolAtLocation(node) : undefined;
  if (symbol?.declarations?.some((declaration) => declaration.getSourceFile().isDeclarationFile)) {
    const names = [checker.getFullyQualifiedName(symbol), node.parent.getText()];
    const missing = names.find((name) => MISSING.some((pattern) => pattern.test(name)));
    if (missing) {
      const file = node.getSourceFile();
      console.error(
        `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1} uses ${missing}, which Hermes lacks`,
      );
      process.exitCode = 1;
    }
  }
  ts.forEachChild(node, visit);
}

const ours = program.getSourceFiles().filter(({ fileName }) => !fileName.includes("node_modules"));
ours.forEach(visit);
console.log(`Checked ${ours.length} files for what Hermes lacks`);
