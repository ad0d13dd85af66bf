import { addDays, dateAt, dayOf } from "@drinking-habit/core/days";

/**
 * A PushGateway without server or phone: one notification a day, on a clock of its own that starts at `now`.
 * `calls` records each register and unregister, and `failures` is how many of the next ones are to fail.
 */
export const createLocalPushGateway = (now) => {
  const handlers = new Set();
  let time = null;

  const record = async (call, newTime) => {
    gateway.calls.push(call);
    if (gateway.failures > 0) {
      gateway.failures -= 1;
      throw new Error("unreachable");
    }
    time = newTime;
  };

  const gateway = {
    calls: [],
    failures: 0,
    delivered: [],
    register: (choice) => record("register", choice.time),
    unregister: () => record("unregister", null),
    onOpen: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    tap: () => handlers.forEach((handler) => handler()),
    advanceTo: (later) => {
      for (let day = dayOf(now); time && day <= dayOf(later); day = addDays(day, 1)) {
        const at = dateAt(day, time);
        if (at > now && at <= later && !gateway.delivered.includes(day)) gateway.delivered.push(day);
      }
      now = later;
    },
  };
  return gateway;
};
