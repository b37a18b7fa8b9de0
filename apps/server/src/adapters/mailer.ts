interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the delivery should be retried. */
  sendEmail: (email: Email) => Promise<void>;
}
