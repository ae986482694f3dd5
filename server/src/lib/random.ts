import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { codeAlphabet } from '@wedding/contract/rules/invite-code';

export const randomToken = (bytes: number): string => randomBytes(bytes).toString('base64url');

export const randomCode = (length: number, alphabet = codeAlphabet): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const digest = (text: string): string => hash('sha256', text, 'base64url');

export const keyedDigest = (secret: string, text: string): string =>
  createHmac('sha256', secret).update(text).digest('base64url');
