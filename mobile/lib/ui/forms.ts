import type { FieldErrors as Problems } from '@opinion-spectrum/contract';
import {
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  set,
  type UseFormSetError,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError, errorMessage } from '@/lib/api/api-error';

type Schemas = typeof import('@opinion-spectrum/contract/schemas');

/** The schemas bring zod, so they load when a form first needs them. */
export function loadSchemas(): Promise<Schemas> {
  return import('@opinion-spectrum/contract/schemas');
}

/** Turns paths such as `opinions.2.position` into react-hook-form's nested errors. */
export function nestedErrors<Values extends FieldValues>(problems: Problems): FieldErrors<Values> {
  const errors = {};
  for (const [path, message] of Object.entries(problems)) {
    set(errors, path, { type: 'validate', message });
  }
  return errors;
}

/** Checks a form by the same schema that the server uses. */
export function schemaResolver<Values extends FieldValues>(
  pick: (schemas: Schemas) => ZodType<Values>,
): Resolver<Values> {
  return async (values) => {
    // Offline, the schemas may not load. The server checks the same rules.
    const schemas = await loadSchemas().catch(() => null);
    if (!schemas) return { values, errors: {} };
    const result = pick(schemas).safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    return { values: {}, errors: nestedErrors<Values>(schemas.fieldErrors(result.error)) };
  };
}

/** Puts a 422's messages beside their fields, and any other failure at `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  error: unknown,
  form: { setError: UseFormSetError<Values>; getValues: (path: Path<Values>) => unknown },
): void {
  const problems = Object.entries(error instanceof ApiError ? error.fields : {});
  if (problems.length === 0) form.setError('root', { message: errorMessage(error) });
  for (const [name, message] of problems) {
    const path = name as Path<Values>;
    form.setError(form.getValues(path) === undefined ? 'root' : path, { message });
  }
}
