import { createContext, useContext, useState } from 'react';
import { createStore } from 'zustand';

const FeedbackContext = createContext(null);

function createFeedback() {
  const store = createStore(() => ({ question: null, toast: null }));

  /** Asks `{ title, message, confirmLabel, cancelLabel }`, and resolves to whether the user agreed. */
  const confirm = (question) =>
    new Promise((resolve) => {
      const answer = (isAgreed) => {
        store.setState({ question: null });
        resolve(isAgreed);
      };
      store.setState({ question: { ...question, answer } });
    });

  const showToast = (toast) => store.setState({ toast });

  return { store, confirm, showToast };
}

export function FeedbackProvider({ children }) {
  const [feedback] = useState(createFeedback);
  return <FeedbackContext value={feedback}>{children}</FeedbackContext>;
}

export const useFeedback = () => useContext(FeedbackContext);
