// Checked by tsc and never run: each marked line must fail to compile.
import { accountApi, publicApi } from './client';

const params = { id: 'an id' };
declare const action: 'publish' | 'schedule';

// @ts-expect-error No call has this path.
publicApi('GET /topic');
// @ts-expect-error No call has this method.
accountApi('POST /me');
// @ts-expect-error This call needs a token.
publicApi('GET /me');
// @ts-expect-error Reading must not carry a token.
accountApi('GET /overview');
// @ts-expect-error The id is missing.
publicApi('GET /topics/:id');
// @ts-expect-error The search term is missing.
publicApi('GET /topics/search', { query: {} });
// @ts-expect-error This is not one of the choices.
accountApi('PUT /opinions/:id/reaction', { params, body: { choice: 'like' } });
// @ts-expect-error This call takes no body.
accountApi('POST /newsletter/resend', { body: {} });
// @ts-expect-error One of the two calls needs a date.
accountApi(`POST /editor/topics/:id/${action}`, { params, body: {} });
// @ts-expect-error The answer has no such field.
publicApi('GET /time').then(({ today }) => today);
