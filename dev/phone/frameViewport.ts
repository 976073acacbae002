// react-native-web reads the window's dimensions from visualViewport. The app must get those of the phone's frame.
Object.defineProperties(window.visualViewport, {
  width: {get: () => document.body.clientWidth},
  height: {get: () => document.body.clientHeight},
});
