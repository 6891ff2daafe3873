import { useQuery } from '@tanstack/react-query';

import { Section } from '../Section';
import { devApi } from '../serverApis';

export function EmailSection() {
  const { data: emails = [], error } = useQuery({
    queryKey: ['emails'],
    queryFn: devApi.getEmails,
  });
  return (
    <Section
      title="Sent e-mail"
      icon="email-outline"
      summary={`${emails.length} sent`}
      error={error}
    >
      {emails.length === 0 && (
        <p className="hint">E-mail that the server sends appears here.</p>
      )}
      <div className="emails">
        {emails
          .map(({ to, subject, body }, index) => (
            <details key={index}>
              <summary>
                <strong>{subject}</strong>
                {to}
              </summary>
              <p>{body}</p>
            </details>
          ))
          .reverse()}
      </div>
    </Section>
  );
}
