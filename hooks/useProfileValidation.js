import { useRef } from 'react';
import { Keyboard } from 'react-native';

/** In the order of the form. A stepper reports null while its text is invalid. */
const VALIDATORS = {
  bodyWeightKg: (value) => value !== null,
  edgesMm: (value) => value.length > 0,
  yearsClimbing: (value) => value !== null,
  maxGrade: (value) => value !== null,
};

/**
 * Checks a form of profile `fields`. Pass `scrollRef` to Screen, and spread `registerField(name)`
 * on the View around each field. `validateFields` scrolls to the first invalid one and returns false.
 */
export function useProfileValidation(fields) {
  const scrollRef = useRef(null);
  const viewsByFieldRef = useRef({});

  function registerField(name) {
    return {
      collapsable: false,
      ref(view) {
        viewsByFieldRef.current[name] = view;
      },
    };
  }

  function validateFields() {
    Keyboard.dismiss();
    const invalidName = Object.keys(VALIDATORS).find((name) => !VALIDATORS[name](fields[name]));
    if (invalidName === undefined) return true;
    scrollRef.current.revealView(viewsByFieldRef.current[invalidName]);
    return false;
  }

  return { scrollRef, registerField, validateFields };
}
