import { InvalidArgumentError, program } from 'commander';
import { databaseConfigSchema, readEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { idSchema } from '../http/schemas.js';
import { createLogger } from '../logger.js';
import { findDoctor } from '../modules/doctors/service.js';
import { listDoctorAccounts, verifyDoctor } from '../modules/doctors/verification.js';
import { selectReviews, serializeReview } from '../modules/ratings/reviews.js';
import { removeRatingAsOperator } from '../modules/ratings/service.js';

const db = createDatabase(readEnvironment(databaseConfigSchema).DATABASE_URL, createLogger('warn'));

function parseId(text: string): string {
  const result = idSchema.safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError('Expected a UUID.');
  }
  return result.data;
}

program
  .command('doctors:list')
  .description('List doctor accounts, oldest first')
  .option('--unverified', 'only those awaiting verification')
  .action(async (options: { unverified?: boolean }) => {
    console.table(await listDoctorAccounts(db, options));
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
    console.table(reviews, ['id', 'created_at', 'author_name', 'stars', 'feedback']);
  });

program
  .command('ratings:remove')
  .description("Remove a rating and recalculate the doctor's score")
  .argument('<rating-id>', 'an id from ratings:list', parseId)
  .action(async (ratingId: string) => {
    await removeRatingAsOperator({ db, now: new Date() }, ratingId);
    console.log(`Removed rating ${ratingId}.`);
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof ApiError ? error.message : error);
  process.exitCode = 1;
} finally {
  await db.$client.end();
}
