import type { AuthenticationResult, DeviceSecurity } from '../../src/services/deviceSecurity';

export interface FakeDeviceSecurity extends DeviceSecurity {
  /** Answers each prompt; replace it to script the user. */
  respond(promptMessage: string): AuthenticationResult | Promise<AuthenticationResult>;
  promptCount: number;
  isPreviewHidden: boolean;
}

export function createFakeDeviceSecurity(
  respond: FakeDeviceSecurity['respond'] = () => 'success',
): FakeDeviceSecurity {
  const fake: FakeDeviceSecurity = {
    respond,
    promptCount: 0,
    isPreviewHidden: false,
    async authenticate(promptMessage) {
      fake.promptCount++;
      return fake.respond(promptMessage);
    },
    async setPreviewHidden(isHidden) {
      fake.isPreviewHidden = isHidden;
    },
  };
  return fake;
}
