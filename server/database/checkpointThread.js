import { workerData as path } from 'node:worker_threads';
import Database from 'better-sqlite3';

const handle = new Database(path, { fileMustExist: true });
handle.pragma('synchronous = FULL');
handle.pragma('wal_checkpoint(PASSIVE)');
handle.close();
