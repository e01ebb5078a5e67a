const { checkSlimming, slimResolver } = jest.requireActual('./slim-resolver');

const packages = `${__dirname}/../../node_modules`;
const reanimated = `${packages}/react-native-reanimated/lib/module`;

function resolve(folder, name, { dev = false } = {}) {
  const resolveRequest = () => ({ type: 'sourceFile', filePath: folder + name.slice(1) });
  return slimResolver({ dev, originModulePath: `${folder}/index.js`, resolveRequest }, name, 'web');
}

test('a left-out export can be passed along, and throws when it is used', () => {
  const { filePath } = resolve(reanimated, './layoutReanimation/index.js');
  const { FadeIn, Keyframe } = jest.requireActual(filePath);

  expect(() => FadeIn.duration(100)).toThrow(/"FadeIn" export was left out.+slim-rules\.js/);
  expect(() => FadeIn()).toThrow(/"FadeIn" export was left out/);
  expect(() => new Keyframe({})).toThrow(/"Keyframe" export was left out/);
});

test('a development build leaves nothing out', () => {
  const { filePath } = resolve(reanimated, './interpolateColor.js', { dev: true });

  expect(filePath).toBe(`${reanimated}/interpolateColor.js`);
});

test('a part whose names would vanish through "export *" fails the build', () => {
  const resolveRequest = () => ({ type: 'sourceFile', filePath: `${reanimated}/Sensor.js` });
  const context = { originModulePath: `${reanimated}/css/native/index.js`, resolveRequest };

  expect(() => slimResolver(context, './keyframes/index.js', 'web')).toThrow(/"export \*"/);
});

test('a release fails for each rule that has matched nothing', () => {
  const finish = () => checkSlimming({ transformOptions: { platform: 'web', dev: false } });
  expect(finish).toThrow(/match nothing on web:.+screenTransition.+frameCallback/);

  resolve(reanimated, './screenTransition/index.js');

  expect(finish).toThrow(/frameCallback/);
  expect(finish).not.toThrow(/screenTransition/);
});
