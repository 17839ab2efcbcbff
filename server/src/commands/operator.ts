import { InvalidArgumentError, program } from 'commander';
import { databaseConfigSchema, readEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { createNotFoundError } from '../http/errors.js';
import { idSchema } from '../http/schemas.js';
import { createLogger } from '../logger.js';
import { findDoctor } from '../modules/doctors/service.js';
import { listDoctorAccounts, verifyDoctor } from '../modules/doctors/verification.js';
import { selectReviews, serializeReview } from '../modules/ratings/reviews.js';
import { removeRatingAsOperator } from '../modules/ratings/service.js';
import { runCommand } from './run-command.js';

const db = createDatabase(readEnvironment(databaseConfigSchema).DATABASE_URL, createLogger('warn'));

function parseId(text: string): string {
  const result = idSchema.safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError('Expected a UUID.');
  }
  return result.data;
}

function printRows(rows: object[], columnNames?: string[]): void {
  if (rows.length === 0) {
    console.log('Nothing to list.');
  } else {
    console.table(rows, columnNames);
  }
}

program
  .command('doctors:list')
  .description('List doctor accounts, oldest first')
  .option('--unverified', 'only those awaiting verification')
  .action(async (options: { unverified?: boolean }) => {
    printRows(await listDoctorAccounts(db, options));
  });

program
  .command('doctors:verify')
  .description('Make a doctor searchable and bookable')
  .argument('<doctor-id>', 'an id from doctors:list', parseId)
  .action(async (doctorId: string) => {
    await verifyDoctor(db, doctorId);
    console.log(`Verified doctor ${doctorId}.`);
  });

program
  .command('ratings:list')
  .description("List a doctor's ratings, newest first")
  .argument('<doctor-id>', 'an id from doctors:list', parseId)
  .action(async (doctorId: string) => {
    if ((await findDoctor(db, doctorId)) === undefined) {
      throw createNotFoundError('doctor', doctorId);
    }
    const reviews = (await selectReviews(db, doctorId)).map(serializeReview);
    printRows(reviews, ['id', 'created_at', 'author_name', 'stars', 'feedback']);
  });

program
  .command('ratings:remove')
  .description("Remove a rating and recalculate the doctor's score")
  .argument('<rating-id>', 'an id from ratings:list', parseId)
  .action(async (ratingId: string) => {
    await removeRatingAsOperator({ db, now: new Date() }, ratingId);
    console.log(`Removed rating ${ratingId}.`);
  });

await runCommand(db, () => program.parseAsync());
