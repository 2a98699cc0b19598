// Two Jest projects for each phone would compile React Native twice, so the folder chooses.
const isNative = /[\\/]test[\\/]native[\\/][^\\/]+$/.test(expect.getState().testPath!);

require('./nativeModules');
require(isNative ? './native/install' : './noSignal');
require('./realStyles');
