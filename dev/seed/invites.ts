/** Fixed codes for the project `stationSquare`, of which no test login is a member. */
export const SEEDED_INVITE_CODES = { valid: 'STATN234', expired: 'EXPRD234' };
