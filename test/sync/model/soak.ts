import { runSeedInMemory } from './inMemory';

// The long form of the model test: npx tsx test/sync/model/soak.ts [first seed] [last seed]
const [first = 1, last = 10_000] = process.argv.slice(2).map(Number);
const actions = {};
let failures = 0;

for (let seed = first; seed <= last; seed++) {
  try {
    for (const name of await runSeedInMemory(seed)) actions[name] = (actions[name] ?? 0) + 1;
  } catch (error) {
    failures += 1;
    console.error(`${error.message}\n  ${error.cause.message.split('\n')[0]}`);
  }
}

console.table(actions);
console.log(`Seeds ${first} to ${last}: ${failures} failed.`);
process.exitCode = failures > 0 ? 1 : 0;
