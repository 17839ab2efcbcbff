import type { Context } from '../../src/dependencies.js';
import type { UserContext } from '../../src/http/route.js';
import { splitWords } from '../../src/utils/search-keys.js';
import { pickCyclic } from './cycle.js';
import { TEST_LOGINS } from './test-logins.js';
import { seedUser } from './users.js';

export interface DemoPatients {
  patient: UserContext;
  relative: UserContext;
  otherPatients: UserContext[];
}

// Women and men alternate.
const OTHER_PATIENT_NAMES = [
  'Helen Moore',
  'George Tanaka',
  'Nadia Karim',
  'Walter Hughes',
  'Dolores Reyes',
  'Frank Sullivan',
  'Irene Petrov',
  'Raymond Carter',
  'Beatrice Adeyemi',
  'Arthur Klein',
  'Joan Fitzgerald',
];

export async function seedPatients(context: Context): Promise<DemoPatients> {
  const patient = await seedUser(context, TEST_LOGINS.patient.email, {
    role: 'patient',
    name: 'Maria Alvarez',
    birth_year: 1958,
    sex: 'female',
    conditions: ['Type 2 diabetes', 'Hypertension'],
  });
  const relative = await seedUser(context, TEST_LOGINS.relative.email, {
    role: 'patient',
    name: 'Elena Alvarez',
    birth_year: 1986,
    sex: 'female',
  });
  const otherPatients = await Promise.all(
    OTHER_PATIENT_NAMES.map((name, index) =>
      seedUser(context, `${splitWords(name).join('.')}@example.com`, {
        role: 'patient',
        name,
        birth_year: 1947 + ((index * 7) % 33),
        sex: index % 2 === 0 ? 'female' : 'male',
        conditions: pickCyclic([[], ['Hypertension'], ['Type 2 diabetes']], index),
      }),
    ),
  );
  return { patient, relative, otherPatients };
}
