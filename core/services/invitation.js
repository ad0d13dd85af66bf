// After a web address's host, or straight after the phone app's scheme.
const INVITATION = /^[a-z][\w+.-]*:\/\/(?:[^/?#]*\/)?join\/([^/?#]+)\/?(?:[?#]|$)/i;

export const invitationUrl = (publicUrl, code) => `${publicUrl}/join/${encodeURIComponent(code)}`;

/** The programme code that an address invites to, or null. */
export const codeOfInvitation = (url) => {
  const [, code] = INVITATION.exec(url ?? "") ?? [];
  try {
    return code ? decodeURIComponent(code) : null;
  } catch {
    return code;
  }
};
