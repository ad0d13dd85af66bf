import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

/** A mutation that a second tap cannot start while it runs, however fast that comes. */
const useGuardedMutation = (mutationFn) => {
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn,
    onSettled: () => {
      isRunning.current = false;
    },
  });

  const mutate = (variables) => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(variables);
  };

  return { ...mutation, mutate };
};

export default useGuardedMutation;
