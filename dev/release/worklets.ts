import { parse, relative } from 'node:path';
import ts from 'typescript';
import { PROJECT } from '../bundler/paths';

// A browser runs worklets as plain functions, so only a phone would show these faults.

/** The Babel plugin makes worklets of the callbacks given to these, with no directive. */
const MAKES_WORKLETS =
  /^(use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)|use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture|with(Timing|Spring|Decay|Repeat)|scheduleOnUI)$/;
const ON_THE_UI_THREAD =
  /\/(typescript\/lib|react-native-(reanimated|worklets|gesture-handler|skia))\//;

type Callable = ts.FunctionLikeDeclaration & { body: ts.Node };

const hasBody = (node: ts.Node): node is Callable =>
  ts.isFunctionLike(node) && 'body' in node && !!node.body;
const isOurs = (node: ts.Node): boolean => !node.getSourceFile().isDeclarationFile;
const isWithin = (node: ts.Node, outer: ts.Node): boolean =>
  !!ts.findAncestor(node, (ancestor) => ancestor === outer);

function descendants(root: ts.Node): ts.Node[] {
  const found = [root];
  for (const node of found) node.forEachChild((child) => void found.push(child));
  return found;
}

/** Asking for types is slow, so only a declaration's own file and its importers are searched. */
function canSee(file: ts.SourceFile, declaration: ts.Node): boolean {
  const home = declaration.getSourceFile();
  return file === home || file.text.includes(`/${parse(home.fileName).name}';`);
}

function startsWorklet(node: ts.Node): node is Callable {
  if (!hasBody(node)) return false;
  if (ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';") return true;
  const { parent } = ts.isPropertyAssignment(node.parent) ? node.parent.parent : node;
  return ts.isCallExpression(parent) && MAKES_WORKLETS.test(parent.expression.getText());
}

const nameOf = (node: ts.Node): string | undefined => (node as ts.NamedDeclaration).name?.getText();
const isInWorklet = (node: ts.Node): boolean => !!ts.findAncestor(node, startsWorklet);

function problem(node: ts.Node, fault: string): string {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${relative(PROJECT, file.fileName)}:${line + 1}: ${node.getText().split('\n')[0]} ${fault}.`;
}

/** A worklet copies what it uses as it is defined, and gets the copies after its defaults are set. */
function badCaptures(worklet: Callable, types: ts.TypeChecker): string[] {
  const scopeOf = (node: ts.Node): unknown => ts.findAncestor(node.parent, hasBody);
  const isValue = (node: ts.Node): boolean =>
    ts.isIdentifier(node) && !ts.findAncestor(node, ts.isTypeNode);

  return descendants(worklet)
    .filter(isValue)
    .flatMap((name) => {
      const symbol = types.getSymbolAtLocation(name);
      const source = symbol?.declarations?.[0];
      const isVariable = symbol && !(symbol.flags & ts.SymbolFlags.ClassMember);
      if (!isVariable || source?.getSourceFile() !== name.getSourceFile()) return [];
      if (isWithin(source, worklet)) return [];
      if (!isWithin(name, worklet.body)) return problem(name, 'cannot be a default in a worklet');
      const isLater = scopeOf(source) === scopeOf(worklet) && source.pos >= worklet.end;
      return isLater ? problem(name, 'is defined after the worklet that uses it') : [];
    });
}

export function findWorkletFaults(program: ts.Program): string[] {
  const types = program.getTypeChecker();
  const files = program.getSourceFiles().filter(isOurs);
  const worklets = files
    .flatMap(descendants)
    .filter(startsWorklet)
    .filter((node) => !isInWorklet(node.parent));
  const signatureOf = (type: ts.Type | undefined): ts.Node | undefined =>
    type?.getNonNullableType().getCallSignatures()[0]?.declaration;

  const problems = worklets.flatMap((worklet) => badCaptures(worklet, types));
  /** Function types that worklets call: parameters, props and members of an interface. */
  const slots = new Set<ts.Node>();

  function requireWorklet(use: ts.Node, target: ts.Node | undefined): void {
    if (!target || ON_THE_UI_THREAD.test(target.getSourceFile().fileName)) return;
    if (isOurs(target) && !hasBody(target)) slots.add(target);
    else if (!isInWorklet(target))
      problems.push(problem(use, 'is called by a worklet but is none'));
  }

  for (const call of worklets.flatMap(descendants).filter(ts.isCallOrNewExpression)) {
    requireWorklet(call.expression, types.getResolvedSignature(call)?.declaration);
  }

  function fills(value: ts.Expression, slot: ts.Node): boolean {
    const expected = signatureOf(types.getContextualType(value));
    // In a generic call such as `useMemo`, a member sets its own type, and only its name is left.
    return expected === value
      ? nameOf(value.parent) === (nameOf(slot.parent) ?? '')
      : expected === slot;
  }

  // A set's loop also visits what is added meanwhile, which follows a function from slot to slot.
  for (const slot of slots) {
    const nearby = files.filter((file) => canSee(file, slot)).flatMap(descendants);
    for (const value of nearby.filter(isHandedOn).filter((handed) => fills(handed, slot))) {
      requireWorklet(value, signatureOf(types.getTypeAtLocation(value)));
    }
  }
  return problems;
}

/** A function, or a name that may be one, given as an argument, a property or a prop. */
function isHandedOn(node: ts.Node): node is ts.Expression {
  const { parent } = node;
  if (!ts.isIdentifier(node) && !ts.isPropertyAccessExpression(node) && !hasBody(node))
    return false;
  if (ts.isCallExpression(parent)) return parent.expression !== node;
  if (ts.isPropertyAssignment(parent)) return parent.initializer === node;
  return ts.isShorthandPropertyAssignment(parent) || ts.isJsxExpression(parent);
}

export function checkWorklets(app: string): string[] {
  const { config } = ts.readConfigFile(`${app}/tsconfig.json`, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, app);
  return findWorkletFaults(ts.createProgram(fileNames, options));
}
