import { buffer } from 'node:stream/consumers';
import { parseMatchFile } from '@league/spreadsheet';

// Parses its standard input, and sends the error codes to its parent.
const { errors } = await parseMatchFile(await buffer(process.stdin), { fileName: 'league' });
process.send(errors.map((error) => error.code));
