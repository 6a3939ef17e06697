import { buildApp } from '../../../server/src/app';

/** A value in a request, such as `['body', 'orderLines', 0, 'qty']`, with its JSON Schema. */
export interface Field {
  path: (string | number)[];
  schema: Record<string, any>;
}

interface Route {
  /** The method and the path, such as "GET /visits/{id}". */
  name: string;
  fields: Field[];
}

function listFields(path: Field['path'], schema: Field['schema'] | undefined): Field[] {
  if (!schema) return [];
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return variants.flatMap((variant) => listFields(path, variant));
  return [
    { path, schema },
    ...listFields([...path, 0], schema.items),
    ...Object.keys(schema.properties ?? {}).flatMap((name) =>
      listFields([...path, name], schema.properties[name]),
    ),
  ];
}

/** Returns every API route with its fields, from the server's OpenAPI description. */
export async function listRoutes(): Promise<Route[]> {
  const app = await buildApp({ clock: { now: Date.now } });
  const { paths } = (await app.inject('/openapi.json')).json();
  await app.close();

  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      fields: [
        ...parameters.flatMap((parameter) =>
          listFields([parameter.in, parameter.name], parameter.schema),
        ),
        ...listFields(['body'], requestBody?.content['application/json']?.schema),
        ...listFields(['form'], requestBody?.content['multipart/form-data']?.schema).slice(1),
      ],
    })),
  );
}
