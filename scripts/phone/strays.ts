/** What a phone's bundle may be made from. */
const SHIPPED =
  /^(index\.js|App\.tsx|app\.json|package\.json)$|^(src|phone|speech|server\/client|node_modules)\//;
const NOT_FOR_PHONES =
  /(^|\/)node_modules\/(@?fastify|pg|node-pg-migrate|onnxruntime-(node|web)|react-native-web|react-dom)\//;

/** The sources, given from the repository's root, that have no place in a release. */
export function findStrays(sources: string[]): string[] {
  return sources.filter(
    source => !SHIPPED.test(source) || NOT_FOR_PHONES.test(source),
  );
}
