export function PhoneLink({ phone }: { phone: string }) {
  const dialString = phone.replace(/ ext\. /, ',').replace(/[^\d+,]/g, '');
  return <a href={`tel:${dialString}`}>{phone}</a>;
}
