import { createContext, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Leaves room for the field above its error message. */
const ERROR_TOP_MARGIN = 200;

/** A `FieldError` registers its view here. The result removes the registration. */
export const ErrorScrollContext = createContext<((errorView: View) => () => void) | null>(null);

function measureOffset(view: View, container: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(container, (_x, y) => resolve(y)));
}

/**
 * Scrolls a form to its topmost error after a touch on its footer. An error that appears while the
 * user types does not scroll.
 */
export function useErrorScrolling() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const errorViews = useRef(new Set<View>());
  const isEditing = useRef(false);

  const scrollToFirstError = useCallback(async () => {
    const content = contentRef.current;
    if (content && errorViews.current.size > 0) {
      const views = [...errorViews.current];
      const offsets = await Promise.all(views.map(view => measureOffset(view, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - ERROR_TOP_MARGIN) });
    }
  }, []);

  const registerError = useCallback(
    (errorView: View) => {
      const views = errorViews.current.add(errorView);
      if (!isEditing.current) {
        void scrollToFirstError();
      }
      return () => void views.delete(errorView);
    },
    [scrollToFirstError],
  );

  function handleContentTouch() {
    isEditing.current = true;
  }

  function handleFooterTouch() {
    isEditing.current = false;
    void scrollToFirstError();
  }

  return { scrollRef, contentRef, registerError, handleContentTouch, handleFooterTouch };
}
