import { expect, test } from 'vitest';
import { hasWords } from './text.ts';

test('a search wants all its words, in any order and without their accents', () => {
  const finds = (typed: string) => hasWords('Félima Sansanli G-1653', typed);
  expect(['sansanli  FELIMA ', 'g-16 fél', ''].filter(finds)).toHaveLength(3);
  expect(finds('felima kone')).toBe(false);
});

test('an apostrophe of any kind, or none, finds the same name', () => {
  const spellings = ["N'Guessan", 'N’Guessan', 'N`guessan', 'NʼGuessan', 'nguessan'];
  for (const stored of spellings)
    expect(spellings.filter((typed) => hasWords(`Aya ${stored}`, typed))).toEqual(spellings);
});
