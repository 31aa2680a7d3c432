// React Native has `requestIdleCallback`; Node and Safari do not. Jest loads this file too.
globalThis.requestIdleCallback ??= (callback) =>
  Number(setTimeout(() => callback({ didTimeout: true, timeRemaining: () => 0 }), 0));
