export function PhoneLink({ phone }: { phone: string }) {
  const dialString = phone.replace(/ ext\. /, ',').replace(/[^\d+,]/g, '');
  return (
    <a className="numeric" href={`tel:${dialString}`}>
      {phone}
    </a>
  );
}
