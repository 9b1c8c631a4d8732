export { ProfileSetup as default } from "@/components/account/profile-setup";
