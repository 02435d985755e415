import { Typography } from './Typography.js';

/** Renders nothing without `message`. */
export function FieldError({ message, ...textProps }) {
  if (!message) {
    return null;
  }
  return (
    <Typography role="alert" variant="secondary" color="red" {...textProps}>
      {message}
    </Typography>
  );
}
