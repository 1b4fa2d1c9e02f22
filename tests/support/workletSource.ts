/**
 * Source that rebuilds a value on another runtime, as react-native-worklets
 * does: a function travels as the text and closure that its Babel plugin gave
 * it. The OpenCV host object becomes the name `OpenCV`.
 */
export const workletSource = (value, hostObject): string => {
  const source = (inner) => workletSource(inner, hostObject);
  if (value === hostObject) return 'OpenCV';
  if (value === undefined) return 'undefined';
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} is no worklet.`);
    return `(${value.__initData.code}).bind({ __closure: ${source(value.__closure)} })`;
  }
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(source).join()}]`;
  // The library knows a typed array by its class name, so a Buffer is refused.
  if (/^\w+\d\w*Array$/.test(value.constructor.name)) {
    return `${value.constructor.name}.from(JSON.parse('[${value.join()}]'))`;
  }
  if (value.constructor.name !== 'Object') {
    throw new Error(`Cannot copy a ${value.constructor.name}.`);
  }
  const entries = Object.entries(value).map(
    ([key, inner]) => `${JSON.stringify(key)}: ${source(inner)}`,
  );
  return `Object.freeze({ ${entries.join()} })`;
};
