import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getFieldErrors } from '../domain/validation.js';

/** `errors` has the current message of each field that the last validateFields call rejected. */
export function useFieldValidation(schema, fields) {
  const [reportedFieldNames, setReportedFieldNames] = useState([]);
  const fieldErrors = getFieldErrors(schema, fields);

  /** Reports the errors of fieldNames, and returns true when there are none. */
  function validateFields(fieldNames) {
    const invalidFieldNames = fieldNames.filter((fieldName) => fieldErrors[fieldName]);
    setReportedFieldNames(invalidFieldNames);
    if (invalidFieldNames.length > 0) {
      AccessibilityInfo.announceForAccessibility(fieldErrors[invalidFieldNames[0]]);
    }
    return invalidFieldNames.length === 0;
  }

  return {
    errors: Object.fromEntries(reportedFieldNames.map((name) => [name, fieldErrors[name]])),
    isValid: Object.keys(fieldErrors).length === 0,
    validateFields,
  };
}
