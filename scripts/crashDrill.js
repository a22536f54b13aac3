// Usage: node scripts/crashDrill.js [KILLS] [sqlite|postgres]
import { runCrashDrill } from './support/crashDrill.js';
import { startPostgres } from './support/postgres.js';

const [kills = '100', database = 'sqlite'] = process.argv.slice(2);
const postgres = database === 'postgres' ? await startPostgres({ durable: true }) : null;
try {
  const writes = await runCrashDrill({ kills: Number(kills), database, postgresUrl: postgres?.url });
  console.log(`${kills} kills on ${database}: each of ${writes} acknowledged writes is stored once.`);
} finally {
  postgres?.stop();
}
