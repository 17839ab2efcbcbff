import type { Specialty } from '../../src/modules/doctors/specialties.js';

export interface DemoCity {
  name: string;
  lat: number;
  lng: number;
  currency: string;
  baseFee: number;
  streets: string[];
  doctors: [name: string, specialty: Specialty, clinicName: string][];
}

/** All people and clinics are invented. */
export const DEMO_CITIES: DemoCity[] = [
  {
    name: 'Boston',
    lat: 42.3505,
    lng: -71.085,
    currency: 'USD',
    baseFee: 120,
    streets: ['Beacon Street', 'Tremont Street', 'Huntington Avenue', 'Boylston Street'],
    doctors: [
      ['Dr. Amara Okafor', 'cardiology', 'Harbor Heart Clinic'],
      ['Dr. Sofia Marin', 'endocrinology', 'Beacon Diabetes Center'],
      ['Dr. Tom Whitfield', 'general_practice', 'Fenway Family Practice'],
      ['Dr. Daniel Lindqvist', 'cardiology', 'Back Bay Medical'],
      ['Dr. Priya Raman', 'cardiology', 'Riverside Health'],
      ['Grace Donnelly', 'dietetics', 'Beacon Diabetes Center'],
      ['Dr. José Álvarez', 'nephrology', 'Commons Kidney Care'],
      ['Dr. Mei Chen', 'ophthalmology', 'Lantern Eye Clinic'],
      ['Dr. Samuel Brandt', 'podiatry', 'South End Foot Care'],
      ['Dr. Ruth Goldman', 'geriatrics', 'Riverside Health'],
      ['Dr. Omar Haddad', 'neurology', 'Back Bay Medical'],
      ['Dr. Claire Dubois', 'dermatology', 'Copley Skin Clinic'],
    ],
  },
  {
    name: 'New York',
    lat: 40.745,
    lng: -73.985,
    currency: 'USD',
    baseFee: 150,
    streets: ['Lexington Avenue', 'West 23rd Street', 'Broadway'],
    doctors: [
      ['Dr. Marcus Bell', 'cardiology', 'Gramercy Heart Group'],
      ['Dr. Hannah Weiss', 'endocrinology', 'Midtown Endocrine'],
      ['Dr. Luis Ortega', 'general_practice', 'Chelsea Neighbors Clinic'],
      ['Naomi Fraser', 'diabetes_education', 'Midtown Endocrine'],
      ['Dr. Anil Kapadia', 'internal_medicine', 'East River Physicians'],
      ['Dr. Julia Novak', 'psychiatry', 'Park Row Mind Care'],
    ],
  },
  {
    name: 'San Francisco',
    lat: 37.765,
    lng: -122.435,
    currency: 'USD',
    baseFee: 160,
    streets: ['Valencia Street', 'Divisadero Street', 'Irving Street'],
    doctors: [
      ['Dr. Linh Nguyễn', 'general_practice', 'Sunset Family Health'],
      ['Dr. Ethan Park', 'cardiology', 'Twin Peaks Cardiology'],
      ['Dr. Rosa Delgado', 'endocrinology', 'Mission Diabetes Clinic'],
      ['Owen Sutherland', 'physiotherapy', 'Hillside Movement Studio'],
      ['Dr. Farah Siddiqui', 'pulmonology', 'Fogline Lung Center'],
    ],
  },
  {
    name: 'London',
    lat: 51.515,
    lng: -0.13,
    currency: 'GBP',
    baseFee: 90,
    streets: ['Wimpole Street', 'Upper Street', 'Gray’s Inn Road'],
    doctors: [
      ['Dr. Eleanor Ashby', 'cardiology', 'Marylebone Heart Rooms'],
      ['Dr. Kwame Mensah', 'general_practice', 'Canalside Surgery'],
      ['Dr. Aisha Rahman', 'endocrinology', 'Bloomsbury Diabetes Practice'],
      ['Dr. Peter Kowalski', 'rheumatology', 'Holborn Joint Clinic'],
      ['Imogen Clarke', 'dietetics', 'Canalside Surgery'],
    ],
  },
  {
    name: 'Berlin',
    lat: 52.515,
    lng: 13.4,
    currency: 'EUR',
    baseFee: 80,
    streets: ['Torstraße', 'Oranienstraße', 'Kastanienallee'],
    doctors: [
      ['Dr. Jonas Müller', 'cardiology', 'Herzpraxis am Park'],
      ['Dr. Leyla Yıldız', 'general_practice', 'Hausärzte am Kanal'],
      ['Dr. Katrin Vogel', 'endocrinology', 'Diabeteszentrum Lindenhof'],
      ['Dr. Felix Sommer', 'orthopedics', 'Orthopädie Spreebogen'],
    ],
  },
  {
    name: 'Sydney',
    lat: -33.89,
    lng: 151.2,
    currency: 'AUD',
    baseFee: 130,
    streets: ['Crown Street', 'King Street', 'Glebe Point Road'],
    doctors: [
      ['Dr. Matilda Reeve', 'general_practice', 'Jacaranda Medical'],
      ['Dr. Nikos Pappas', 'cardiology', 'Wattle Heart Centre'],
      ['Dr. Yuki Morita', 'endocrinology', 'Inner West Endocrine'],
      ['Dr. Callum Boyd', 'gastroenterology', 'Jacaranda Medical'],
    ],
  },
];

export const DEMO_BIOS = [
  'I have cared for people with long-term conditions for 18 years. Bring your home readings: they tell me more than one measurement at the clinic.',
  'I believe in small changes that last. We will agree on a plan that fits your life, and relatives are always welcome at a visit.',
  'I take time to explain each result in plain words. The clinic has step-free access, and a bus stops at the door.',
];
