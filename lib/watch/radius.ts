export const RADIUS_KM = { min: 10, max: 2000, step: 10, default: 300 };
