import { useState } from 'react';
import { Platform } from 'react-native';

// A browser blurs a field as a click begins. An error shown at once would move the button from under the pointer.
const CLICK_MS = 300;
const afterClick = Platform.OS === 'web' ? (act) => setTimeout(act, CLICK_MS) : (act) => act();

function createBindings() {
  const handlers = new Map();
  const onScreen = new Map();
  let form;

  const createHandlers = (name) => ({
    onChange: (value) => form.setValue(name, value),
    onBlur: () => afterClick(() => form.leave(name)),
    onSubmitEditing: () => form.submit(),
    register: (focus) => {
      onScreen.set(name, focus);
      return () => {
        onScreen.delete(name);
      };
    },
  });

  return {
    connect(latestForm) {
      form = latestForm;
    },

    submit: (intent) => form.submit(intent),

    handlersOf(name) {
      if (!handlers.has(name)) handlers.set(name, createHandlers(name));
      return handlers.get(name);
    },

    focusFirst(problems) {
      const first = [...onScreen.keys()].find((name) => problems[name]);
      onScreen.get(first)?.();
    },

    // The messages that no field on screen will show.
    unseenIn(problems) {
      const unseen = Object.keys(problems).filter((name) => !onScreen.has(name));
      return [...new Set(unseen.map((name) => problems[name]))].join('\n') || null;
    },
  };
}

// useForm's link to its fields. Their handlers never change, so typing redraws only the field typed in.
export default function useFieldBindings() {
  return useState(createBindings)[0];
}
