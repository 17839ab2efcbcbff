/** Ordinary accounts of the demo seed. They sign in with an e-mailed code like any other. */
export const TEST_LOGINS = {
  patient: { email: 'maria@example.com', description: 'Patient' },
  relative: { email: 'elena@example.com', description: "The patient's daughter" },
  doctor: { email: 'okafor@example.com', description: 'Cardiologist in Boston' },
};

export const TEST_LOGIN_TIME_ZONE = 'America/New_York';
