// Takes the place of each module that slim-rules.js leaves out. A library's index may pass its
// exports along, but to call, draw or read one throws.

function leftOut(name) {
  function refuse() {
    throw new Error(
      `A library's "${String(name)}" export was left out of this build. To use it, remove its rule from mobile/browser/slim-rules.js.`,
    );
  }
  return new Proxy(refuse, { get: refuse });
}

module.exports = new Proxy({}, { get: (_exports, name) => name === '__esModule' || leftOut(name) });
