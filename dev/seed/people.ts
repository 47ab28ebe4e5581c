import type { HairStyle } from '../pictures/avatars';
import { SEEDED_LOGIN_EMAILS } from '../testLogins';

export interface SeededPerson {
  displayName: string;
  email: string;
  /** Absent for a person without an avatar. */
  hairStyle?: HairStyle;
}

function createNeighbour(displayName: string, hairStyle?: HairStyle): SeededPerson {
  const email = `${displayName.toLowerCase().replaceAll(' ', '.')}@example.org`;
  return { displayName, email, hairStyle };
}

export const PEOPLE = {
  resident: { ...createNeighbour('Noor Jansen', 'long'), email: SEEDED_LOGIN_EMAILS.resident },
  organiser: { ...createNeighbour('Femke de Wit', 'bun'), email: SEEDED_LOGIN_EMAILS.organiser },
  surveyor: { ...createNeighbour('Daan Mulder', 'short'), email: SEEDED_LOGIN_EMAILS.surveyor },
  sanne: createNeighbour('Sanne Visser', 'long'),
  youssef: createNeighbour('Youssef Bakkali', 'short'),
  marie: createNeighbour('Marie Lambert'),
  henk: createNeighbour('Henk Bos', 'short'),
  priya: createNeighbour('Priya Raman', 'long'),
  jonas: createNeighbour('Jonas Keller'),
  els: createNeighbour('Els van Dam', 'bun'),
  mehmet: createNeighbour('Mehmet Kaya'),
  lotte: createNeighbour('Lotte Smit', 'bun'),
  kwame: createNeighbour('Kwame Boateng', 'short'),
  ingrid: createNeighbour('Ingrid Peters'),
  thijs: createNeighbour('Thijs Dekker'),
  amina: createNeighbour('Amina Warsame', 'long'),
  bram: createNeighbour('Bram Hendriks'),
  mei: createNeighbour('Mei Lin', 'bun'),
  pieter: createNeighbour('Pieter Vos'),
  olena: createNeighbour('Olena Bondar'),
  ruben: createNeighbour('Ruben Pinas', 'short'),
  fatima: createNeighbour('Fatima Amrani'),
  wim: createNeighbour('Wim Kuiper'),
  sofia: createNeighbour('Sofia Marques', 'long'),
  annemarie: createNeighbour('Annemarie van den Heuvel-Brouwer'),
};
export type PersonKey = keyof typeof PEOPLE;

export const PERSON_KEYS = Object.keys(PEOPLE) as PersonKey[];

/** Everyone except the test logins. */
export const NEIGHBOUR_KEYS = PERSON_KEYS.filter(key => !(key in SEEDED_LOGIN_EMAILS));
