import { createPage } from './FakeApi';

export function createDoctorHandlers({ doctors = [], reviews = [], towns = [] }) {
  return {
    'GET /towns': () => createPage(towns),
    'GET /time-zone': () => ({ time_zone: 'America/New_York' }),
    'GET /doctors': () => createPage(doctors),
    'GET /doctors/:id': ({ params }) => doctors.find((doctor) => doctor.id === params.id),
    'GET /doctors/:id/reviews': () => ({ items: reviews, next_page: null }),
  };
}
