import { expect } from 'vitest';

export const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });
