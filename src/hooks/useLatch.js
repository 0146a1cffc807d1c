import { useState } from "react";

/** False until `condition` is first true, and then true until the component unmounts. */
export const useLatch = (condition) => {
  const [isLatched, setIsLatched] = useState(condition);
  if (condition && !isLatched) setIsLatched(true);
  return isLatched;
};
