/**
 * An object like the module's shared ones: its fields are getters, so spreading it copies nothing,
 * and they read as empty once `fields` gives null.
 */
export function nativeObject<Fields extends object, Methods extends object>(
  fields: () => Fields | null,
  methods: Methods,
): Fields & Methods {
  return new Proxy({} as Fields & Methods, {
    get: (_target, name) => Reflect.get(methods, name) ?? Reflect.get(fields() ?? {}, name),
  });
}
