import { Appearance, TextInput } from 'react-native';

// react-native-web reads the window's dimensions from visualViewport, when they are first requested.
// On a wide window the root element is the phone-sized frame.
const frameViewport = {
  scale: 1,
  addEventListener: window.addEventListener.bind(window),
  removeEventListener: window.removeEventListener.bind(window),
  get width(): number {
    return document.documentElement.offsetWidth;
  },
  get height(): number {
    return document.documentElement.offsetHeight;
  },
};
Object.defineProperty(window, 'visualViewport', { value: frameViewport });

// @gorhom/bottom-sheet calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// On the web the same library finds a node's handle only through this method, and warns for a text input.
Object.assign(HTMLInputElement.prototype, {
  getNativeScrollRef(this: HTMLInputElement) {
    return this;
  },
});

// react-native-web has no native views to restyle, and lacks this function.
Object.assign(Appearance, { setColorScheme: () => {} });

// Where navigator.connection exists NetInfo listens only to it, and it can miss a connectivity change.
const { connection } = navigator as { connection?: EventTarget };
for (const type of ['online', 'offline']) {
  window.addEventListener(type, () => connection?.dispatchEvent(new Event('change')));
}
