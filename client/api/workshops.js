import { request, RequestError } from "./http";
import { existingToken, requestInSession } from "./session";

const registrationsOf = (id) => `/workshops/${encodeURIComponent(id)}/registrations`;

/** The upcoming workshops, and all in which this device has a seat. Looking at them opens no session. */
export const fetchWorkshops = async (pseudonym, language) => {
  const path = `/workshops?lang=${language}&started=own`;
  const { status, data } = await ((await existingToken())
    ? requestInSession(pseudonym, "GET", path)
    : request("GET", path));
  if (!Array.isArray(data)) throw new RequestError("badResponse", status);
  return data;
};

/** Resolves with the workshop as it now stands. */
export const bookSeat = async (pseudonym, language, id, nickname) => {
  const path = `${registrationsOf(id)}?lang=${language}`;
  const { status, data } = await requestInSession(pseudonym, "POST", path, { body: { nickname } });
  if (data?.id !== id) throw new RequestError("badResponse", status);
  return data;
};

export const cancelSeat = async (pseudonym, { id, nickname }) => {
  try {
    await requestInSession(pseudonym, "DELETE", `${registrationsOf(id)}/${encodeURIComponent(nickname)}`);
  } catch (error) {
    // An earlier try got through, and only its answer was lost.
    if (error.code !== "notRegistered") throw error;
  }
};
