import { Platform } from 'react-native';

/** iOS prompts once. Android stops prompting after the second denial. */
const MAX_PROMPT_COUNT = Platform.OS === 'ios' ? 1 : 2;

export class FakePermission {
  promptResponse: 'allow' | 'deny' = 'allow';
  isGranted = false;
  promptCount = 0;

  getStatus() {
    const ungrantedStatus = this.promptCount === 0 ? 'undetermined' : 'denied';
    return {
      granted: this.isGranted,
      canAskAgain: this.isGranted || this.promptCount < MAX_PROMPT_COUNT,
      status: this.isGranted ? 'granted' : ungrantedStatus,
      expires: 'never',
    };
  }

  /** "Allow once" ends with the app's session, after which the system prompts again. */
  expireOneTimeGrant() {
    this.isGranted = false;
    this.promptCount = 0;
  }

  requestAccess() {
    if (!this.isGranted && this.promptCount < MAX_PROMPT_COUNT) {
      this.promptCount += 1;
      this.isGranted = this.promptResponse === 'allow';
    }
    return this.getStatus();
  }
}
