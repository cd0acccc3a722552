import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

export const newId = (): string => randomUUID();

/** One id for the life of a form, so that a second tap on Save cannot make a second record. */
export const useNewId = (): string => useState(newId)[0];
