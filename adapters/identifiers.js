import { randomUUID } from 'expo-crypto';

export const identifiers = { createUuid: randomUUID };
