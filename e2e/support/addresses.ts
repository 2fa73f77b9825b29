export const E2E_MAILBOX_DIRECTORY = '.data/e2e/mail';

interface E2eAddresses {
  serverUrl: string;
  previewUrl: string;
  mailPort: number;
}

export function getE2eAddresses(): E2eAddresses {
  const basePort = Number(process.env.E2E_BASE_PORT);
  return {
    serverUrl: `http://127.0.0.1:${basePort}`,
    previewUrl: `http://127.0.0.1:${basePort + 1}`,
    mailPort: basePort + 2,
  };
}
