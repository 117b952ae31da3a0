import { createContext, use } from 'react';

export interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

export interface Feedback {
  toast(message: string): void;
  confirm(question: Question): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return use(FeedbackContext)!;
}
