/** The recovery code of the secret 00 01 02 … 0f. */
export const CODE = '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6';

export const OTHER_CODE = 'ZZWF-3TQ3-VKAW-XHY0-Q6SA-Q94X-JRXN-V9MM';
