const SignaturePad = () => null;

export default SignaturePad;
