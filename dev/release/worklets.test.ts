import ts from 'typescript';
import { expect, it } from 'vitest';
import { findWorkletFaults } from './worklets';

function faultsIn(code) {
  const sources = {
    '/app.ts': `import { scale } from './library';\n${code}`,
    '/library.d.ts': 'export function scale(value: number): number;',
  };
  const host = {
    ...ts.createCompilerHost({}),
    fileExists: (name) => name in sources,
    getSourceFile: (name, target) => ts.createSourceFile(name, sources[name], target),
  };
  const program = ts.createProgram(['/app.ts'], { noLib: true, types: [] }, host);
  return findWorkletFaults(program).map((fault) => fault.replace(/^.*?:\d+: /, ''));
}

const PLAIN = 'function half(x: number) { return x / 2; }';
const WORKLET = "function half(x: number) { 'worklet'; return x / 2; }";
const NOT_A_WORKLET = 'half is called by a worklet but is none.';

it.each([
  ['a worklet', "function quarter() { 'worklet'; return half(1); }"],
  ['a hook that makes worklets', 'useDerivedValue(() => half(1));'],
  ['a gesture', 'usePanGesture({ onUpdate: () => half(1) });'],
  ['a function inside a worklet', 'useAnimatedStyle(() => ({ of: () => half(1) }));'],
  [
    'a parameter',
    'function useDrag(at: (x: number) => number) { useDerivedValue(() => at(1)); } useDrag(half);',
  ],
  [
    'a member, by way of a parameter',
    `interface Pad { at: (x: number) => number }
     function usePad({ at }: Pad) { useDerivedValue(() => at(1)); }
     function useMood(at: (x: number) => number) { usePad({ at }); }
     useMood(half);`,
  ],
])('finds a plain function called through %s, and passes a worklet', (_, caller) => {
  expect(faultsIn(`${PLAIN} ${caller}`)).toEqual([NOT_A_WORKLET]);
  expect(faultsIn(`${WORKLET} ${caller}`)).toEqual([]);
});

it('finds a plain member of an object that passes through a generic call', () => {
  const code = `interface Pad { drag: () => void }
    declare function useMemo<Value>(make: () => Value): Value;
    const usePad = (): Pad => useMemo(() => ({ drag: () => {} }));
    function useDrag({ drag }: Pad) { usePanGesture({ onUpdate: () => drag() }); }`;
  expect(faultsIn(code)).toEqual(['() => {} is called by a worklet but is none.']);
});

it('finds a call to a library that knows nothing of worklets', () => {
  expect(faultsIn('useDerivedValue(() => scale(1));')).toEqual([
    'scale is called by a worklet but is none.',
  ]);
});

it('finds a worklet that relies on hoisting', () => {
  expect(faultsIn(`function quarter() { 'worklet'; return half(1); } ${WORKLET}`)).toEqual([
    'half is defined after the worklet that uses it.',
  ]);
});

it('finds a default that comes from outside the worklet', () => {
  expect(
    faultsIn("const SIDE = 2; function area(side = SIDE) { 'worklet'; return side; }"),
  ).toEqual(['SIDE cannot be a default in a worklet.']);
});
