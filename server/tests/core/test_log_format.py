import logging

from tenderway.core.log_format import RedactingFormatter


def test_logged_exception_keeps_its_type_but_not_its_message():
    error = ValueError("patient_first_name=Rosa")
    record = logging.makeLogRecord({"msg": "Job failed", "exc_info": (ValueError, error, None)})

    line = RedactingFormatter().format(record)

    assert "ValueError" in line
    assert "Rosa" not in line
