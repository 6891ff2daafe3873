// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/assignments/{id}/points": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Points */
        post: operations["upload_points"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Step */
        post: operations["record_step"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Assignments */
        get: operations["list_assignments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open Assignment */
        get: operations["open_assignment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change Own Vehicle */
        patch: operations["change_own_vehicle"];
        trace?: never;
    };
    "/offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Offers
         * @description Lists the offers that are open for bids, by pickup time.
         */
        get: operations["list_offers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offer-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Offers */
        get: operations["count_offers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{appointmentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open Offer */
        get: operations["open_offer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bids": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Bids */
        get: operations["list_bids"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bids/{appointmentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Bid */
        get: operations["get_bid"];
        /** Place Bid */
        put: operations["place_bid"];
        post?: never;
        /** Withdraw Bid */
        delete: operations["withdraw_bid"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Invoices */
        get: operations["list_invoices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoice-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sum Invoices */
        get: operations["sum_invoices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invoices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invoice */
        get: operations["get_invoice"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Notifications */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notification-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Notifications */
        get: operations["count_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Notifications Read */
        post: operations["mark_notifications_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Vehicles */
        get: operations["list_vehicles"];
        put?: never;
        /** Create Vehicle */
        post: operations["create_vehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Vehicle */
        get: operations["get_vehicle"];
        /** Update Vehicle */
        put: operations["update_vehicle"];
        post?: never;
        /** Delete Vehicle */
        delete: operations["delete_vehicle"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/commitments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Vehicle Commitments
         * @description Lists the live bids and unfinished assignments that cause a `vehicle_in_use` refusal.
         */
        get: operations["list_vehicle_commitments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Device */
        get: operations["get_device"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Device */
        patch: operations["update_device"];
        trace?: never;
    };
    "/deletion-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Own Deletion Requests */
        get: operations["list_own_deletion_requests"];
        put?: never;
        /** Request Deletion */
        post: operations["request_deletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In Provider */
        post: operations["sign_in_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Provider Session */
        post: operations["refresh_provider_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out Provider */
        post: operations["sign_out_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Provider Password */
        post: operations["change_provider_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Provider Password */
        post: operations["reset_provider_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Succeeds while the process runs. The app uses it to detect connectivity.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Readiness
         * @description Succeeds when PostgreSQL and Redis both answer.
         */
        get: operations["check_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rules": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Rules */
        get: operations["get_rules"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/onboarding": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Onboarding */
        get: operations["get_onboarding"];
        /** Submit Onboarding */
        put: operations["submit_onboarding"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/onboarding/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Document */
        post: operations["upload_document"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/onboarding/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Document */
        delete: operations["remove_document"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Appointments */
        get: operations["list_appointments"];
        put?: never;
        /** Create Appointment */
        post: operations["create_appointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointment-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Appointments */
        get: operations["count_appointments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Appointment */
        get: operations["get_appointment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit Appointment */
        patch: operations["edit_appointment"];
        trace?: never;
    };
    "/staff/eligibility": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Eligible Providers */
        get: operations["count_eligible_providers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/award": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Award Bid */
        post: operations["award_bid"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Appointment */
        post: operations["cancel_appointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/reschedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reschedule Appointment
         * @description Cancels the appointment and returns its linked replacement.
         */
        post: operations["reschedule_appointment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/replace-provider": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Replace Provider
         * @description Cancels the appointment and returns a linked one that is offered to the other providers.
         */
        post: operations["replace_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/patient-call": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record Patient Call
         * @description Records that staff read the undelivered notice to the patient.
         */
        post: operations["record_patient_call"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/track-points": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Track Points
         * @description Lists points recorded later than `after`. `nextCursor` is the next request's `after`.
         */
        get: operations["list_track_points"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Step As Staff */
        post: operations["record_step_as_staff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/vehicle": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Vehicle As Staff */
        post: operations["change_vehicle_as_staff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/appointments/{id}/late-steps-review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Review Late Steps
         * @description Clears the `steps_after_cancellation` attention reason.
         */
        post: operations["review_late_steps"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invoices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Company Invoices */
        get: operations["list_company_invoices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invoice-export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Invoices */
        get: operations["export_invoices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invoices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Company Invoice */
        get: operations["get_company_invoice"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Decide Invoice */
        patch: operations["decide_invoice"];
        trace?: never;
    };
    "/staff/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Providers */
        get: operations["list_providers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/providers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Provider */
        get: operations["get_provider"];
        /** Edit Provider */
        put: operations["edit_provider"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/providers/{id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suspend Provider */
        post: operations["suspend_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/providers/{id}/reinstate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reinstate Provider */
        post: operations["reinstate_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/deletion-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Deletion Requests */
        get: operations["list_deletion_requests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/deletion-requests/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Complete Deletion Request */
        post: operations["complete_deletion_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Invitations */
        get: operations["list_invitations"];
        put?: never;
        /** Invite Provider */
        post: operations["invite_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invitations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invitation */
        get: operations["get_invitation"];
        put?: never;
        post?: never;
        /** Revoke Invitation */
        delete: operations["revoke_invitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invitations/{id}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Invitation */
        post: operations["resend_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invitations/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Invitation */
        post: operations["approve_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Document */
        get: operations["download_document"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/saved-locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Saved Locations */
        get: operations["list_saved_locations"];
        put?: never;
        /** Save Location */
        post: operations["save_location"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/saved-locations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Saved Location */
        delete: operations["delete_saved_location"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/address-searches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Search Addresses */
        post: operations["search_addresses"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/route-estimates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Estimate Route */
        post: operations["estimate_route"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In Staff */
        post: operations["sign_in_staff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Staff Session */
        post: operations["refresh_staff_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out Staff */
        post: operations["sign_out_staff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Staff Password */
        post: operations["change_staff_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Staff Password */
        post: operations["reset_staff_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Staff Profile */
        get: operations["get_staff_profile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Members */
        get: operations["list_members"];
        put?: never;
        /** Invite Member */
        post: operations["invite_member"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Member */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/audit-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Audit Entries */
        get: operations["list_audit_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccessTokenOutput */
        AccessTokenOutput: {
            /** Accesstoken */
            accessToken: string;
        };
        /** AddressSearchInput */
        AddressSearchInput: {
            /** Query */
            query: string;
        };
        /**
         * AppointmentCreate
         * @description A client-generated `id` makes the request repeatable.
         *
         *     An interpreting-only appointment has one location, so it ignores the destination fields.
         */
        AppointmentCreate: {
            /** Returnpickupat */
            returnPickupAt?: string | null;
            /** Driverinstructions */
            driverInstructions?: string | null;
            /** Claimnumber */
            claimNumber?: string | null;
            /** Patientemail */
            patientEmail?: string | null;
            /** Patientphone */
            patientPhone?: string | null;
            /** Patientlanguage */
            patientLanguage?: string | null;
            /** Id */
            id?: string | null;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode?: string | null;
            /** Sessiondurationmin */
            sessionDurationMin?: number | null;
            /** @default ambulatory */
            mobility?: components["schemas"]["Mobility"];
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            /**
             * Roundtrip
             * @default false
             */
            roundTrip?: boolean;
            /** Pickupaddress */
            pickupAddress: string;
            /** Pickuparea */
            pickupArea: string;
            /** Pickuplat */
            pickupLat: number;
            /** Pickuplng */
            pickupLng: number;
            /** Destaddress */
            destAddress?: string | null;
            /** Destarea */
            destArea?: string | null;
            /** Destlat */
            destLat?: number | null;
            /** Destlng */
            destLng?: number | null;
            /** Estdistancekm */
            estDistanceKm?: number | null;
            /** Estdurationmin */
            estDurationMin?: number | null;
            /** Patientfirstname */
            patientFirstName: string;
            /** Patientlastinitial */
            patientLastInitial: string;
        };
        /**
         * AppointmentStatus
         * @enum {string}
         */
        AppointmentStatus: "offered" | "awarded" | "en_route" | "at_pickup" | "on_board" | "completed" | "no_show" | "cancelled" | "expired";
        /**
         * AppointmentUpdate
         * @description Omitted fields keep their values, and null clears one.
         */
        AppointmentUpdate: {
            /** Reason */
            reason: string;
            /** Returnpickupat */
            returnPickupAt?: string | null;
            /** Driverinstructions */
            driverInstructions?: string | null;
            /** Claimnumber */
            claimNumber?: string | null;
            /** Patientemail */
            patientEmail?: string | null;
            /** Patientphone */
            patientPhone?: string | null;
            /** Patientlanguage */
            patientLanguage?: string | null;
        };
        /**
         * AssignmentSegment
         * @description A job that is due today and not started is in both `upcoming` and `today`.
         * @enum {string}
         */
        AssignmentSegment: "upcoming" | "today" | "past";
        /**
         * AttentionReason
         * @enum {string}
         */
        AttentionReason: "bids_awaiting_award" | "no_bids_near_deadline" | "award_not_opened" | "not_started_near_pickup" | "tracking_gap" | "steps_after_cancellation" | "patient_not_notified" | "provider_suspended";
        /**
         * AuditAction
         * @enum {string}
         */
        AuditAction: "appointment_created" | "appointment_edited" | "appointment_awarded" | "appointment_cancelled" | "appointment_rescheduled" | "provider_replaced" | "vehicle_changed" | "step_recorded" | "late_steps_reviewed" | "patient_called" | "invoice_accepted" | "invoice_disputed" | "provider_invited" | "invitation_revoked" | "provider_approved" | "provider_edited" | "provider_suspended" | "provider_reinstated" | "provider_erased" | "staff_invited" | "staff_removed";
        /** AuditEntryOutput */
        AuditEntryOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Staffname */
            staffName: string;
            action: components["schemas"]["AuditAction"];
            subjectType: components["schemas"]["AuditSubjectType"];
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            /** Subjectlabel */
            subjectLabel: string;
            /** Reason */
            reason: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * AuditSubjectType
         * @enum {string}
         */
        AuditSubjectType: "appointment" | "invoice" | "provider" | "account";
        /** AwardInput */
        AwardInput: {
            /**
             * Bidid
             * Format: uuid
             */
            bidId: string;
            /** Amountcents */
            amountCents: number;
        };
        /** BidInput */
        BidInput: {
            /** Amountcents */
            amountCents: number;
            /** Vehicleid */
            vehicleId?: string | null;
            /** Note */
            note?: string | null;
        };
        /** BidOutput */
        BidOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /** Vehicleid */
            vehicleId: string | null;
            /** Amountcents */
            amountCents: number;
            /** Note */
            note: string;
            status: components["schemas"]["BidStatus"];
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * BidStatus
         * @enum {string}
         */
        BidStatus: "placed" | "withdrawn" | "won" | "lost";
        /** BidWithOffer */
        BidWithOffer: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /** Vehicleid */
            vehicleId: string | null;
            /** Amountcents */
            amountCents: number;
            /** Note */
            note: string;
            status: components["schemas"]["BidStatus"];
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            offer: components["schemas"]["OfferSummary"];
        };
        /** BoardAppointment */
        BoardAppointment: {
            /** Patientfirstname */
            patientFirstName: string;
            /** Patientlastinitial */
            patientLastInitial: string;
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode: string | null;
            /** Sessiondurationmin */
            sessionDurationMin: number | null;
            mobility: components["schemas"]["Mobility"];
            /** Roundtrip */
            roundTrip: boolean;
            /** Returnpickupat */
            returnPickupAt: string | null;
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Estdistancekm */
            estDistanceKm: number;
            /** Estdurationmin */
            estDurationMin: number;
            /** Isrouteestimated */
            isRouteEstimated: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["AppointmentStatus"];
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            /** Claimnumber */
            claimNumber: string | null;
            /** Providerid */
            providerId: string | null;
            /** Providercompanyname */
            providerCompanyName: string | null;
            /** Awardedamountcents */
            awardedAmountCents: number | null;
            /** Livebidcount */
            liveBidCount: number;
            /** Lowestbidcents */
            lowestBidCents: number | null;
            /** Attentionreasons */
            attentionReasons: components["schemas"]["AttentionReason"][];
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /**
         * BoardCounts
         * @description `status_counts` covers the requested date; the other counts cover every date.
         */
        BoardCounts: {
            /** Statuscounts */
            statusCounts: {
                [key: string]: number;
            };
            /** Attentioncount */
            attentionCount: number;
            /** Attentionreasoncounts */
            attentionReasonCounts: {
                [key: string]: number;
            };
        };
        /** Body_upload_document */
        Body_upload_document: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /**
         * Commitment
         * @description A live bid or an unfinished assignment.
         */
        Commitment: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "bid" | "assignment";
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            serviceType: components["schemas"]["ServiceType"];
            mobility: components["schemas"]["Mobility"];
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Vehicleid */
            vehicleId: string | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** CompanyOutput */
        CompanyOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Dispatchphone */
            dispatchPhone: string;
            /** Timezone */
            timeZone: string;
        };
        /** DeletionRequestOutput */
        DeletionRequestOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["DeletionStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Completedat */
            completedAt: string | null;
        };
        /**
         * DeletionStatus
         * @enum {string}
         */
        DeletionStatus: "pending" | "done";
        /** DeviceOutput */
        DeviceOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Pushhandle */
            pushHandle: string | null;
            platform: components["schemas"]["DevicePlatform"] | null;
            prefs: components["schemas"]["NotificationPrefs"];
        };
        /**
         * DevicePlatform
         * @enum {string}
         */
        DevicePlatform: "ios" | "android";
        /**
         * DeviceUpdate
         * @description Omitted fields keep their values, also inside `prefs`.
         */
        DeviceUpdate: {
            /** Pushhandle */
            pushHandle?: string | null;
            platform?: components["schemas"]["DevicePlatform"] | null;
            prefs?: components["schemas"]["NotificationPrefsUpdate"] | null;
        };
        /** DocumentOutput */
        DocumentOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Filename */
            fileName: string;
            /** Contenttype */
            contentType: string;
            /** Sizebytes */
            sizeBytes: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** EligibilityOutput */
        EligibilityOutput: {
            /** Providercount */
            providerCount: number;
        };
        /**
         * ErrorCode
         * @description Stable identifiers by which clients choose their text.
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "not_found" | "method_not_allowed" | "request_too_large" | "rate_limited" | "service_unavailable" | "internal_error" | "invalid_credentials" | "invalid_token" | "provider_not_onboarded" | "account_suspended" | "password_change_required" | "password_too_short" | "password_too_long" | "password_unchanged" | "email_in_use" | "cannot_remove_self" | "onboarding_incomplete" | "document_required" | "document_type_unsupported" | "document_limit_reached" | "trip_in_progress" | "assignments_unfinished" | "vehicle_required" | "vehicle_not_allowed" | "vehicle_not_found" | "wheelchair_vehicle_required" | "stretcher_vehicle_required" | "vehicle_in_use" | "vehicle_change_closed" | "bid_amount_out_of_range" | "bidding_closed" | "bid_changed" | "bid_not_live" | "provider_not_eligible" | "appointment_not_open" | "appointment_not_cancellable" | "appointment_not_awarded" | "step_out_of_order" | "step_time_out_of_range" | "trip_start_too_early" | "no_show_too_early" | "invoice_already_accepted" | "export_too_large" | "geocoder_unavailable";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /** Fields */
            fields?: {
                [key: string]: string;
            } | null;
        };
        /** FullAssignment */
        FullAssignment: {
            /** Patientfirstname */
            patientFirstName: string;
            /** Patientlastinitial */
            patientLastInitial: string;
            /** Pickupaddress */
            pickupAddress: string;
            /** Pickuplat */
            pickupLat: number;
            /** Pickuplng */
            pickupLng: number;
            /** Destaddress */
            destAddress: string;
            /** Destlat */
            destLat: number;
            /** Destlng */
            destLng: number;
            /** Routepolyline */
            routePolyline: string;
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode: string | null;
            /** Sessiondurationmin */
            sessionDurationMin: number | null;
            mobility: components["schemas"]["Mobility"];
            /** Roundtrip */
            roundTrip: boolean;
            /** Returnpickupat */
            returnPickupAt: string | null;
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Estdistancekm */
            estDistanceKm: number;
            /** Estdurationmin */
            estDurationMin: number;
            /** Isrouteestimated */
            isRouteEstimated: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["AppointmentStatus"];
            /** Amountcents */
            amountCents: number;
            /** Noshowfeecents */
            noShowFeeCents: number;
            vehicle: components["schemas"]["VehicleOutput"] | null;
            /**
             * Awardedat
             * Format: date-time
             */
            awardedAt: string;
            /** Patientnotifiedat */
            patientNotifiedAt: string | null;
            /** Events */
            events: components["schemas"]["StepOutput"][];
            /** Endedat */
            endedAt: string | null;
            /** Invoiceid */
            invoiceId: string | null;
            /**
             * Tripstartallowedat
             * Format: date-time
             */
            tripStartAllowedAt: string;
            /**
             * Vehiclechangealloweduntil
             * Format: date-time
             */
            vehicleChangeAllowedUntil: string;
            /**
             * Visibility
             * @default full
             * @constant
             */
            visibility: "full";
            /** Driverinstructions */
            driverInstructions: string | null;
            /** Cancelreason */
            cancelReason: string | null;
            /** Patientdataexpiresat */
            patientDataExpiresAt: string | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /**
         * FullOffer
         * @description An offer whose status is `offered`.
         */
        FullOffer: {
            /** Pickupaddress */
            pickupAddress: string;
            /** Pickuplat */
            pickupLat: number;
            /** Pickuplng */
            pickupLng: number;
            /** Destaddress */
            destAddress: string;
            /** Destlat */
            destLat: number;
            /** Destlng */
            destLng: number;
            /** Routepolyline */
            routePolyline: string;
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode: string | null;
            /** Sessiondurationmin */
            sessionDurationMin: number | null;
            mobility: components["schemas"]["Mobility"];
            /** Roundtrip */
            roundTrip: boolean;
            /** Returnpickupat */
            returnPickupAt: string | null;
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Estdistancekm */
            estDistanceKm: number;
            /** Estdurationmin */
            estDurationMin: number;
            /** Isrouteestimated */
            isRouteEstimated: boolean;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            status: components["schemas"]["OfferStatus"];
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            bidStatus: components["schemas"]["BidStatus"] | null;
            /** Bidamountcents */
            bidAmountCents: number | null;
            /**
             * Visibility
             * @default full
             * @constant
             */
            visibility: "full";
            bid: components["schemas"]["BidOutput"] | null;
            /** Overlaps */
            overlaps: components["schemas"]["Overlap"][];
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** InvitationDetail */
        InvitationDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Companyname */
            companyName: string | null;
            /** Contactname */
            contactName: string | null;
            /** Phone */
            phone: string | null;
            /** Servicetypes */
            serviceTypes: components["schemas"]["ProviderService"][];
            /** Languages */
            languages: string[];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Submittedat */
            submittedAt: string | null;
            /** Clientcompanyname */
            clientCompanyName: string;
            /** Documents */
            documents: components["schemas"]["DocumentOutput"][];
        };
        /** InvitationInput */
        InvitationInput: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /**
         * InvitationSummary
         * @description `id` is the invitee's account. `submitted_at` is set once the form awaits approval.
         */
        InvitationSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Companyname */
            companyName: string | null;
            /** Contactname */
            contactName: string | null;
            /** Phone */
            phone: string | null;
            /** Servicetypes */
            serviceTypes: components["schemas"]["ProviderService"][];
            /** Languages */
            languages: string[];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Submittedat */
            submittedAt: string | null;
        };
        /** InvoiceDecision */
        InvoiceDecision: {
            /**
             * Status
             * @enum {string}
             */
            status: "accepted" | "disputed";
            /** Reason */
            reason?: string | null;
        };
        /**
         * InvoiceDetail
         * @description Waiting runs from `waiting_started_at` to boarding or to the no-show report.
         */
        InvoiceDetail: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Lines */
            lines: components["schemas"]["InvoiceLine"][];
            /** Totalcents */
            totalCents: number;
            status: components["schemas"]["InvoiceStatus"];
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Decidedat */
            decidedAt: string | null;
            /** Disputereason */
            disputeReason: string | null;
            /** Clientcompanyname */
            clientCompanyName: string;
            /** Bidamountcents */
            bidAmountCents: number;
            /**
             * Waitingstartedat
             * Format: date-time
             */
            waitingStartedAt: string;
            /**
             * Waitingendedat
             * Format: date-time
             */
            waitingEndedAt: string;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** InvoiceLine */
        InvoiceLine: {
            kind: components["schemas"]["InvoiceLineKind"];
            /** Label */
            label: string;
            /** Qty */
            qty: number;
            /** Unitcents */
            unitCents: number;
        };
        /**
         * InvoiceLineKind
         * @enum {string}
         */
        InvoiceLineKind: "service" | "waiting" | "no_show";
        /**
         * InvoiceStatus
         * @enum {string}
         */
        InvoiceStatus: "submitted" | "accepted" | "disputed";
        /** InvoiceSummary */
        InvoiceSummary: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Lines */
            lines: components["schemas"]["InvoiceLine"][];
            /** Totalcents */
            totalCents: number;
            status: components["schemas"]["InvoiceStatus"];
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Decidedat */
            decidedAt: string | null;
            /** Disputereason */
            disputeReason: string | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** InvoiceTotals */
        InvoiceTotals: {
            /** Submittedcents */
            submittedCents: number;
            /** Acceptedcents */
            acceptedCents: number;
            /** Disputedcents */
            disputedCents: number;
        };
        /** LocationOutput */
        LocationOutput: {
            /** Address */
            address: string;
            /** Area */
            area: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** LoginInput */
        LoginInput: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /**
         * Mobility
         * @enum {string}
         */
        Mobility: "ambulatory" | "wheelchair" | "stretcher";
        /**
         * NotificationCounts
         * @description Counting stops at 100.
         */
        NotificationCounts: {
            /** Unreadcount */
            unreadCount: number;
        };
        /**
         * NotificationOutput
         * @description Holds no patient name or address. The app composes the text from these fields.
         */
        NotificationOutput: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["NotificationType"];
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Estdistancekm */
            estDistanceKm: number;
            /** Invoiceid */
            invoiceId: string | null;
            /** Invoicenumber */
            invoiceNumber: string | null;
            /** Invoicetotalcents */
            invoiceTotalCents: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /**
         * NotificationPrefs
         * @description Awarded and cancelled notices have no toggle. `language` selects the e-mails' language.
         */
        NotificationPrefs: {
            /**
             * Offers
             * @default true
             */
            offers: boolean;
            /**
             * Bidlost
             * @default true
             */
            bidLost: boolean;
            /**
             * Reminders
             * @default true
             */
            reminders: boolean;
            /**
             * Invoices
             * @default true
             */
            invoices: boolean;
            /**
             * Language
             * @default en
             * @enum {string}
             */
            language: "en" | "es";
        };
        /** NotificationPrefsUpdate */
        NotificationPrefsUpdate: {
            /** Offers */
            offers?: boolean | null;
            /** Bidlost */
            bidLost?: boolean | null;
            /** Reminders */
            reminders?: boolean | null;
            /** Invoices */
            invoices?: boolean | null;
            /** Language */
            language?: ("en" | "es") | null;
        };
        /**
         * NotificationReadInput
         * @description Without `ids`, every notification is marked read.
         */
        NotificationReadInput: {
            /** Ids */
            ids?: string[] | null;
        };
        /**
         * NotificationType
         * @enum {string}
         */
        NotificationType: "offer" | "bid_won" | "bid_lost" | "offer_cancelled" | "offer_expired" | "reminder" | "cancelled" | "invoice_accepted" | "invoice_disputed";
        /** OfferCounts */
        OfferCounts: {
            /** Opencount */
            openCount: number;
            /** Closingsooncount */
            closingSoonCount: number;
        };
        /**
         * OfferStatus
         * @description The appointment's status as bidders see it: a trip's progress counts as `awarded`.
         * @enum {string}
         */
        OfferStatus: "offered" | "awarded" | "cancelled" | "expired";
        /** OfferSummary */
        OfferSummary: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode: string | null;
            /** Sessiondurationmin */
            sessionDurationMin: number | null;
            mobility: components["schemas"]["Mobility"];
            /** Roundtrip */
            roundTrip: boolean;
            /** Returnpickupat */
            returnPickupAt: string | null;
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Estdistancekm */
            estDistanceKm: number;
            /** Estdurationmin */
            estDurationMin: number;
            /** Isrouteestimated */
            isRouteEstimated: boolean;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            status: components["schemas"]["OfferStatus"];
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            bidStatus: components["schemas"]["BidStatus"] | null;
            /** Bidamountcents */
            bidAmountCents: number | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /**
         * Overlap
         * @description A commitment at the same time. It conflicts by interpreter, or with a bid on its vehicle.
         */
        Overlap: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "bid" | "assignment";
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            serviceType: components["schemas"]["ServiceType"];
            mobility: components["schemas"]["Mobility"];
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Vehicleid */
            vehicleId: string | null;
            /** Needssameinterpreter */
            needsSameInterpreter: boolean;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** Page[AuditEntryOutput] */
        Page_AuditEntryOutput_: {
            /** Items */
            items: components["schemas"]["AuditEntryOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BidWithOffer] */
        Page_BidWithOffer_: {
            /** Items */
            items: components["schemas"]["BidWithOffer"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BoardAppointment] */
        Page_BoardAppointment_: {
            /** Items */
            items: components["schemas"]["BoardAppointment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Commitment] */
        Page_Commitment_: {
            /** Items */
            items: components["schemas"]["Commitment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[DeletionRequestOutput] */
        Page_DeletionRequestOutput_: {
            /** Items */
            items: components["schemas"]["DeletionRequestOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[InvitationSummary] */
        Page_InvitationSummary_: {
            /** Items */
            items: components["schemas"]["InvitationSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[InvoiceSummary] */
        Page_InvoiceSummary_: {
            /** Items */
            items: components["schemas"]["InvoiceSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[LocationOutput] */
        Page_LocationOutput_: {
            /** Items */
            items: components["schemas"]["LocationOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NotificationOutput] */
        Page_NotificationOutput_: {
            /** Items */
            items: components["schemas"]["NotificationOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[OfferSummary] */
        Page_OfferSummary_: {
            /** Items */
            items: components["schemas"]["OfferSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SavedLocationOutput] */
        Page_SavedLocationOutput_: {
            /** Items */
            items: components["schemas"]["SavedLocationOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StaffDeletionRequest] */
        Page_StaffDeletionRequest_: {
            /** Items */
            items: components["schemas"]["StaffDeletionRequest"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StaffInvoice] */
        Page_StaffInvoice_: {
            /** Items */
            items: components["schemas"]["StaffInvoice"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StaffMemberOutput] */
        Page_StaffMemberOutput_: {
            /** Items */
            items: components["schemas"]["StaffMemberOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[StaffProviderSummary] */
        Page_StaffProviderSummary_: {
            /** Items */
            items: components["schemas"]["StaffProviderSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[TrackPointOutput] */
        Page_TrackPointOutput_: {
            /** Items */
            items: components["schemas"]["TrackPointOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Union[FullAssignment, RedactedAssignment]] */
        Page_Union_FullAssignment__RedactedAssignment__: {
            /** Items */
            items: (components["schemas"]["FullAssignment"] | components["schemas"]["RedactedAssignment"])[];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[VehicleOutput] */
        Page_VehicleOutput_: {
            /** Items */
            items: components["schemas"]["VehicleOutput"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PasswordChangeInput */
        PasswordChangeInput: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetInput */
        PasswordResetInput: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /**
         * PatientNoticeKind
         * @enum {string}
         */
        PatientNoticeKind: "vehicle" | "cancelled" | "rearranged";
        /** PatientNoticeOutput */
        PatientNoticeOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["PatientNoticeKind"];
            status: components["schemas"]["PatientNoticeStatus"];
            /** Text */
            text: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deliveredat */
            deliveredAt: string | null;
        };
        /**
         * PatientNoticeStatus
         * @enum {string}
         */
        PatientNoticeStatus: "queued" | "sent" | "needs_call" | "called" | "superseded";
        /** PointBatch */
        PointBatch: {
            /** Points */
            points: components["schemas"]["PointInput"][];
        };
        /** PointBatchResult */
        PointBatchResult: {
            status: components["schemas"]["AppointmentStatus"];
            /** Storedcount */
            storedCount: number;
            /** Duplicatecount */
            duplicateCount: number;
            /** Droppedcount */
            droppedCount: number;
        };
        /** PointInput */
        PointInput: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM: number;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
        };
        /** ProviderInput */
        ProviderInput: {
            /** Companyname */
            companyName: string;
            /** Contactname */
            contactName: string;
            /** Phone */
            phone: string;
            /** Servicetypes */
            serviceTypes: components["schemas"]["ProviderService"][];
            /** Languages */
            languages: string[];
        };
        /** ProviderProfile */
        ProviderProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Companyname */
            companyName: string;
            /** Contactname */
            contactName: string;
            /** Phone */
            phone: string;
            /** Servicetypes */
            serviceTypes: components["schemas"]["ProviderService"][];
            /** Languages */
            languages: string[];
            status: components["schemas"]["ProviderStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string;
            clientCompany: components["schemas"]["CompanyOutput"];
            rules: components["schemas"]["Rules"];
        };
        /**
         * ProviderService
         * @enum {string}
         */
        ProviderService: "transport" | "interpreting";
        /**
         * ProviderStatus
         * @enum {string}
         */
        ProviderStatus: "active" | "suspended";
        /** ReasonInput */
        ReasonInput: {
            /** Reason */
            reason: string;
        };
        /**
         * RedactedAssignment
         * @description An assignment whose patient data has expired.
         */
        RedactedAssignment: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode: string | null;
            /** Sessiondurationmin */
            sessionDurationMin: number | null;
            mobility: components["schemas"]["Mobility"];
            /** Roundtrip */
            roundTrip: boolean;
            /** Returnpickupat */
            returnPickupAt: string | null;
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Estdistancekm */
            estDistanceKm: number;
            /** Estdurationmin */
            estDurationMin: number;
            /** Isrouteestimated */
            isRouteEstimated: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["AppointmentStatus"];
            /** Amountcents */
            amountCents: number;
            /** Noshowfeecents */
            noShowFeeCents: number;
            vehicle: components["schemas"]["VehicleOutput"] | null;
            /**
             * Awardedat
             * Format: date-time
             */
            awardedAt: string;
            /** Patientnotifiedat */
            patientNotifiedAt: string | null;
            /** Events */
            events: components["schemas"]["StepOutput"][];
            /** Endedat */
            endedAt: string | null;
            /** Invoiceid */
            invoiceId: string | null;
            /**
             * Tripstartallowedat
             * Format: date-time
             */
            tripStartAllowedAt: string;
            /**
             * Vehiclechangealloweduntil
             * Format: date-time
             */
            vehicleChangeAllowedUntil: string;
            /**
             * Visibility
             * @default redacted
             * @constant
             */
            visibility: "redacted";
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** RedactedOffer */
        RedactedOffer: {
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode: string | null;
            /** Sessiondurationmin */
            sessionDurationMin: number | null;
            mobility: components["schemas"]["Mobility"];
            /** Roundtrip */
            roundTrip: boolean;
            /** Returnpickupat */
            returnPickupAt: string | null;
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Estdistancekm */
            estDistanceKm: number;
            /** Estdurationmin */
            estDurationMin: number;
            /** Isrouteestimated */
            isRouteEstimated: boolean;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            status: components["schemas"]["OfferStatus"];
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            bidStatus: components["schemas"]["BidStatus"] | null;
            /** Bidamountcents */
            bidAmountCents: number | null;
            /**
             * Visibility
             * @default redacted
             * @constant
             */
            visibility: "redacted";
            bid: components["schemas"]["BidOutput"] | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** RefreshInput */
        RefreshInput: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /**
         * ReplaceProviderInput
         * @description A new `scheduled_pickup_at` is needed when the provider has already missed the pickup.
         */
        ReplaceProviderInput: {
            /** Reason */
            reason: string;
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            /** Scheduledpickupat */
            scheduledPickupAt?: string | null;
        };
        /** RescheduleInput */
        RescheduleInput: {
            /** Reason */
            reason: string;
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /** Returnpickupat */
            returnPickupAt?: string | null;
        };
        /** RouteInput */
        RouteInput: {
            /** Pickuplat */
            pickupLat: number;
            /** Pickuplng */
            pickupLng: number;
            /** Destlat */
            destLat: number;
            /** Destlng */
            destLng: number;
        };
        /** RouteOutput */
        RouteOutput: {
            /** Polyline */
            polyline: string;
            /** Distancekm */
            distanceKm: number;
            /** Durationmin */
            durationMin: number;
            /** Isestimated */
            isEstimated: boolean;
        };
        /**
         * Rules
         * @description The constants that clients need to validate input and to run a trip offline.
         */
        Rules: {
            /**
             * Bidmincents
             * @default 100
             */
            bidMinCents: number;
            /**
             * Bidmaxcents
             * @default 500000
             */
            bidMaxCents: number;
            /**
             * Bidnotemaxlength
             * @default 300
             */
            bidNoteMaxLength: number;
            /**
             * Closingsoonmin
             * @default 60
             */
            closingSoonMin: number;
            /**
             * Plateminlength
             * @default 2
             */
            plateMinLength: number;
            /**
             * Platemaxlength
             * @default 10
             */
            plateMaxLength: number;
            /**
             * Vehiclemincapacity
             * @default 1
             */
            vehicleMinCapacity: number;
            /**
             * Vehiclemaxcapacity
             * @default 15
             */
            vehicleMaxCapacity: number;
            /**
             * Vehicletextmaxlength
             * @default 40
             */
            vehicleTextMaxLength: number;
            /**
             * Patientdatavisibilitydays
             * @default 30
             */
            patientDataVisibilityDays: number;
            /**
             * Noshowminwaitmin
             * @default 15
             */
            noShowMinWaitMin: number;
            /**
             * Freewaitingmin
             * @default 15
             */
            freeWaitingMin: number;
            /**
             * Waitingfeecentspermin
             * @default 50
             */
            waitingFeeCentsPerMin: number;
            /**
             * Arrivalradiusm
             * @default 500
             */
            arrivalRadiusM: number;
            /**
             * Pointintervals
             * @default 10
             */
            pointIntervalS: number;
            /**
             * Pointdistancem
             * @default 50
             */
            pointDistanceM: number;
            /**
             * Pointmaxaccuracym
             * @default 100
             */
            pointMaxAccuracyM: number;
            /**
             * Pointbatchmaxlength
             * @default 500
             */
            pointBatchMaxLength: number;
            /**
             * Passwordminlength
             * @default 10
             */
            passwordMinLength: number;
            /**
             * Passwordmaxbytes
             * @default 72
             */
            passwordMaxBytes: number;
            /**
             * Documentmaxbytes
             * @default 10485760
             */
            documentMaxBytes: number;
            /**
             * Documentmaxcount
             * @default 10
             */
            documentMaxCount: number;
        };
        /**
         * SavedLocationInput
         * @description Saving under an existing `name` replaces that location.
         */
        SavedLocationInput: {
            /** Name */
            name: string;
            /** Address */
            address: string;
            /** Area */
            area: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** SavedLocationOutput */
        SavedLocationOutput: {
            /** Address */
            address: string;
            /** Area */
            area: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /**
         * ServiceType
         * @enum {string}
         */
        ServiceType: "transport" | "interpreting" | "both";
        /** StaffAppointment */
        StaffAppointment: {
            /** Pickupaddress */
            pickupAddress: string;
            /** Pickuplat */
            pickupLat: number;
            /** Pickuplng */
            pickupLng: number;
            /** Destaddress */
            destAddress: string;
            /** Destlat */
            destLat: number;
            /** Destlng */
            destLng: number;
            /** Routepolyline */
            routePolyline: string;
            /** Patientfirstname */
            patientFirstName: string;
            /** Patientlastinitial */
            patientLastInitial: string;
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Languagecode */
            languageCode: string | null;
            /** Sessiondurationmin */
            sessionDurationMin: number | null;
            mobility: components["schemas"]["Mobility"];
            /** Roundtrip */
            roundTrip: boolean;
            /** Returnpickupat */
            returnPickupAt: string | null;
            /** Pickuparea */
            pickupArea: string;
            /** Destarea */
            destArea: string;
            /** Estdistancekm */
            estDistanceKm: number;
            /** Estdurationmin */
            estDurationMin: number;
            /** Isrouteestimated */
            isRouteEstimated: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["AppointmentStatus"];
            /**
             * Biddeadline
             * Format: date-time
             */
            bidDeadline: string;
            /** Claimnumber */
            claimNumber: string | null;
            /** Providerid */
            providerId: string | null;
            /** Providercompanyname */
            providerCompanyName: string | null;
            /** Awardedamountcents */
            awardedAmountCents: number | null;
            /** Livebidcount */
            liveBidCount: number;
            /** Lowestbidcents */
            lowestBidCents: number | null;
            /** Attentionreasons */
            attentionReasons: components["schemas"]["AttentionReason"][];
            /** Patientemail */
            patientEmail: string | null;
            /** Patientphone */
            patientPhone: string | null;
            /** Patientlanguage */
            patientLanguage: string | null;
            /** Driverinstructions */
            driverInstructions: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Awardedbidid */
            awardedBidId: string | null;
            /** Awardedat */
            awardedAt: string | null;
            /** Awardopenedat */
            awardOpenedAt: string | null;
            /** Endedat */
            endedAt: string | null;
            /** Cancelreason */
            cancelReason: string | null;
            /** Replacesappointmentid */
            replacesAppointmentId: string | null;
            /** Replacedbyappointmentid */
            replacedByAppointmentId: string | null;
            /** Offercount */
            offerCount: number;
            /** Openedoffercount */
            openedOfferCount: number;
            vehicle: components["schemas"]["VehicleOutput"] | null;
            /** Bids */
            bids: components["schemas"]["StaffBid"][];
            /** Events */
            events: components["schemas"]["StaffTripEvent"][];
            /** Patientnotices */
            patientNotices: components["schemas"]["PatientNoticeOutput"][];
            /** Auditentries */
            auditEntries: components["schemas"]["AuditEntryOutput"][];
            invoice: components["schemas"]["InvoiceSummary"] | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** StaffBid */
        StaffBid: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /** Vehicleid */
            vehicleId: string | null;
            /** Amountcents */
            amountCents: number;
            /** Note */
            note: string;
            status: components["schemas"]["BidStatus"];
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            provider: components["schemas"]["StaffProviderSummary"];
            vehicle: components["schemas"]["VehicleOutput"] | null;
            /** Overlaps */
            overlaps: components["schemas"]["Commitment"][];
        };
        /** StaffDeletionRequest */
        StaffDeletionRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["DeletionStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Completedat */
            completedAt: string | null;
            /**
             * Providerid
             * Format: uuid
             */
            providerId: string;
            /** Companyname */
            companyName: string;
            /** Contactname */
            contactName: string;
            /** Unfinishedassignmentcount */
            unfinishedAssignmentCount: number;
        };
        /** StaffInvoice */
        StaffInvoice: {
            /** Patientfirstname */
            patientFirstName: string;
            /** Patientlastinitial */
            patientLastInitial: string;
            /** Timezone */
            timeZone: string;
            /**
             * Scheduledpickupat
             * Format: date-time
             */
            scheduledPickupAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            serviceType: components["schemas"]["ServiceType"];
            /** Lines */
            lines: components["schemas"]["InvoiceLine"][];
            /** Totalcents */
            totalCents: number;
            status: components["schemas"]["InvoiceStatus"];
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Decidedat */
            decidedAt: string | null;
            /** Disputereason */
            disputeReason: string | null;
            /**
             * Providerid
             * Format: uuid
             */
            providerId: string;
            /** Providercompanyname */
            providerCompanyName: string;
            /** Claimnumber */
            claimNumber: string | null;
            /** Zoneabbreviations */
            readonly zoneAbbreviations: {
                [key: string]: string;
            };
        };
        /** StaffMemberInput */
        StaffMemberInput: {
            /** Name */
            name: string;
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** StaffMemberOutput */
        StaffMemberOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Email */
            email: string;
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** StaffProfile */
        StaffProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Email */
            email: string;
            company: components["schemas"]["CompanyOutput"];
            /** Maptileurl */
            mapTileUrl: string | null;
            /** Mapattribution */
            mapAttribution: string | null;
            /** Hasgeocoder */
            hasGeocoder: boolean;
        };
        /** StaffProviderDetail */
        StaffProviderDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Companyname */
            companyName: string;
            /** Contactname */
            contactName: string;
            /** Phone */
            phone: string;
            /** Servicetypes */
            serviceTypes: components["schemas"]["ProviderService"][];
            /** Languages */
            languages: string[];
            status: components["schemas"]["ProviderStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string | null;
            /** Erasedat */
            erasedAt: string | null;
            /** Arrivalcount */
            arrivalCount: number;
            /** Ontimecount */
            onTimeCount: number;
            /** Vehicles */
            vehicles: components["schemas"]["VehicleOutput"][];
            /** Documents */
            documents: components["schemas"]["DocumentOutput"][];
            /** Commitments */
            commitments: components["schemas"]["Commitment"][];
            /** Hastripinprogress */
            hasTripInProgress: boolean;
        };
        /** StaffProviderSummary */
        StaffProviderSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Companyname */
            companyName: string;
            /** Contactname */
            contactName: string;
            /** Phone */
            phone: string;
            /** Servicetypes */
            serviceTypes: components["schemas"]["ProviderService"][];
            /** Languages */
            languages: string[];
            status: components["schemas"]["ProviderStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string | null;
            /** Erasedat */
            erasedAt: string | null;
            /** Arrivalcount */
            arrivalCount: number;
            /** Ontimecount */
            onTimeCount: number;
        };
        /** StaffStepInput */
        StaffStepInput: {
            /** Reason */
            reason: string;
            /**
             * Type
             * @enum {string}
             */
            type: "en_route" | "at_pickup" | "on_board" | "at_destination" | "no_show";
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /**
         * StaffTripEvent
         * @description A step, or a tracking gap from `at` to `ended_at`, which is null while the gap lasts.
         */
        StaffTripEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["TripEventType"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Endedat */
            endedAt: string | null;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Distancefrompinm */
            distanceFromPinM: number | null;
            /** Flags */
            flags: components["schemas"]["TripEventFlag"][];
        };
        /** StaffVehicleChange */
        StaffVehicleChange: {
            /** Reason */
            reason: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
        };
        /** StepInput */
        StepInput: {
            /**
             * Type
             * @enum {string}
             */
            type: "en_route" | "at_pickup" | "on_board" | "at_destination" | "no_show";
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
        };
        /** StepOutput */
        StepOutput: {
            /**
             * Type
             * @enum {string}
             */
            type: "en_route" | "at_pickup" | "on_board" | "at_destination" | "no_show";
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** StepResult */
        StepResult: {
            status: components["schemas"]["AppointmentStatus"];
            /** Invoiceid */
            invoiceId: string | null;
        };
        /** TokenPair */
        TokenPair: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
        };
        /** TrackPointOutput */
        TrackPointOutput: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Accuracym */
            accuracyM: number;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
        };
        /**
         * TripEventFlag
         * @enum {string}
         */
        TripEventFlag: "early_arrival" | "far_from_pin" | "uploaded_late" | "clock_skew" | "after_cancellation" | "recorded_by_staff";
        /**
         * TripEventType
         * @enum {string}
         */
        TripEventType: "en_route" | "at_pickup" | "on_board" | "at_destination" | "no_show" | "tracking_gap";
        /** VehicleChange */
        VehicleChange: {
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
        };
        /**
         * VehicleCreate
         * @description A client-generated `id` makes the request repeatable.
         */
        VehicleCreate: {
            /** Make */
            make: string;
            /** Model */
            model: string;
            /** Color */
            color: string;
            /** Plate */
            plate: string;
            /** Capacity */
            capacity: number;
            /** Wheelchairaccessible */
            wheelchairAccessible: boolean;
            /**
             * Stretchercapable
             * @default false
             */
            stretcherCapable?: boolean;
            /** Id */
            id?: string | null;
        };
        /** VehicleInput */
        VehicleInput: {
            /** Make */
            make: string;
            /** Model */
            model: string;
            /** Color */
            color: string;
            /** Plate */
            plate: string;
            /** Capacity */
            capacity: number;
            /** Wheelchairaccessible */
            wheelchairAccessible: boolean;
            /**
             * Stretchercapable
             * @default false
             */
            stretcherCapable?: boolean;
        };
        /** VehicleOutput */
        VehicleOutput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Make */
            make: string;
            /** Model */
            model: string;
            /** Color */
            color: string;
            /** Plate */
            plate: string;
            /** Capacity */
            capacity: number;
            /** Wheelchairaccessible */
            wheelchairAccessible: boolean;
            /** Stretchercapable */
            stretcherCapable: boolean;
        };
        /** AppointmentCancelledMessage */
        AppointmentCancelledMessage: {
            /**
             * Type
             * @default appointment.cancelled
             * @constant
             */
            type: "appointment.cancelled";
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
        };
        /** AppointmentUpdatedMessage */
        AppointmentUpdatedMessage: {
            /**
             * Type
             * @default appointment.updated
             * @constant
             */
            type: "appointment.updated";
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /**
             * Isofferclosed
             * @default false
             */
            isOfferClosed: boolean;
        };
        /** BidResultMessage */
        BidResultMessage: {
            /**
             * Type
             * @default bid.result
             * @constant
             */
            type: "bid.result";
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            status: components["schemas"]["BidStatus"];
        };
        /** InvoiceUpdatedMessage */
        InvoiceUpdatedMessage: {
            /**
             * Type
             * @default invoice.updated
             * @constant
             */
            type: "invoice.updated";
            /**
             * Invoiceid
             * Format: uuid
             */
            invoiceId: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            status: components["schemas"]["InvoiceStatus"];
        };
        /** NotificationCreatedMessage */
        NotificationCreatedMessage: {
            /**
             * Type
             * @default notification.created
             * @constant
             */
            type: "notification.created";
            notification: components["schemas"]["NotificationOutput"];
        };
        /** OfferNewMessage */
        OfferNewMessage: {
            /**
             * Type
             * @default offer.new
             * @constant
             */
            type: "offer.new";
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
        };
        /** PongMessage */
        PongMessage: {
            /**
             * Type
             * @default pong
             * @constant
             */
            type: "pong";
        };
        /**
         * ReadyMessage
         * @description The socket is subscribed. Earlier messages were missed, so the client refetches.
         */
        ReadyMessage: {
            /**
             * Type
             * @default ready
             * @constant
             */
            type: "ready";
        };
        ProviderMessage: components["schemas"]["ReadyMessage"] | components["schemas"]["PongMessage"] | components["schemas"]["OfferNewMessage"] | components["schemas"]["BidResultMessage"] | components["schemas"]["AppointmentCancelledMessage"] | components["schemas"]["AppointmentUpdatedMessage"] | components["schemas"]["InvoiceUpdatedMessage"] | components["schemas"]["NotificationCreatedMessage"];
        /**
         * ProvidersUpdatedMessage
         * @description A provider, an invitation or a deletion request changed.
         */
        ProvidersUpdatedMessage: {
            /**
             * Type
             * @default providers.updated
             * @constant
             */
            type: "providers.updated";
        };
        /** TrackUpdatedMessage */
        TrackUpdatedMessage: {
            /**
             * Type
             * @default track.updated
             * @constant
             */
            type: "track.updated";
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
        };
        StaffMessage: components["schemas"]["ReadyMessage"] | components["schemas"]["PongMessage"] | components["schemas"]["AppointmentUpdatedMessage"] | components["schemas"]["InvoiceUpdatedMessage"] | components["schemas"]["TrackUpdatedMessage"] | components["schemas"]["ProvidersUpdatedMessage"];
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    upload_points: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PointBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PointBatchResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_step: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StepInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StepResult"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_assignments: {
        parameters: {
            query?: {
                segment?: components["schemas"]["AssignmentSegment"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Union_FullAssignment__RedactedAssignment__"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_assignment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FullAssignment"] | components["schemas"]["RedactedAssignment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_own_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FullAssignment"] | components["schemas"]["RedactedAssignment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_offers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_OfferSummary_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_offers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfferCounts"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_offer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FullOffer"] | components["schemas"]["RedactedOffer"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_bids: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BidWithOffer_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_bid: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BidOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    place_bid: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BidInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BidOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdraw_bid: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                appointmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BidOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_invoices: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_InvoiceSummary_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sum_invoices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvoiceTotals"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvoiceDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_NotificationOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_notifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationCounts"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_notifications_read: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationReadInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_vehicles: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_VehicleOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_vehicle_commitments: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Commitment_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProviderProfile"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_own_deletion_requests: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_DeletionRequestOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_deletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionRequestOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_provider: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_provider_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out_provider: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_provider_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_provider_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_rules: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Rules"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_onboarding: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_onboarding: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProviderInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_document: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_upload_document"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_appointments: {
        parameters: {
            query?: {
                q?: string;
                date?: string | null;
                status?: components["schemas"]["AppointmentStatus"][] | null;
                serviceType?: components["schemas"]["ServiceType"] | null;
                providerId?: string | null;
                needsAttention?: boolean;
                attentionReason?: components["schemas"]["AttentionReason"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BoardAppointment_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_appointment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppointmentCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_appointments: {
        parameters: {
            query?: {
                date?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoardCounts"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_appointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    edit_appointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppointmentUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_eligible_providers: {
        parameters: {
            query: {
                serviceType: components["schemas"]["ServiceType"];
                languageCode?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EligibilityOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    award_bid: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AwardInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_appointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reschedule_appointment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RescheduleInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_provider: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReplaceProviderInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_patient_call: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_track_points: {
        parameters: {
            query?: {
                after?: string | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TrackPointOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_step_as_staff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffStepInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_vehicle_as_staff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffVehicleChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    review_late_steps: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAppointment"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_company_invoices: {
        parameters: {
            query?: {
                q?: string;
                status?: components["schemas"]["InvoiceStatus"] | null;
                providerId?: string | null;
                from?: string | null;
                to?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StaffInvoice_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_invoices: {
        parameters: {
            query?: {
                q?: string;
                status?: components["schemas"]["InvoiceStatus"] | null;
                providerId?: string | null;
                from?: string | null;
                to?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_company_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffInvoice"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decide_invoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvoiceDecision"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffInvoice"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_providers: {
        parameters: {
            query?: {
                q?: string;
                status?: components["schemas"]["ProviderStatus"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StaffProviderSummary_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_provider: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffProviderDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    edit_provider: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProviderInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffProviderDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    suspend_provider: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffProviderDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reinstate_provider: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffProviderDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_deletion_requests: {
        parameters: {
            query?: {
                status?: components["schemas"]["DeletionStatus"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StaffDeletionRequest_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    complete_deletion_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffDeletionRequest"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_invitations: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_InvitationSummary_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    invite_provider: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resend_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffProviderDetail"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_saved_locations: {
        parameters: {
            query?: {
                q?: string;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SavedLocationOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_location: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SavedLocationInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedLocationOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_saved_location: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_addresses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddressSearchInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_LocationOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    estimate_route: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RouteInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_staff: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessTokenOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_staff_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessTokenOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out_staff: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_staff_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessTokenOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_staff_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_staff_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffProfile"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StaffMemberOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    invite_member: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffMemberInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMemberOutput"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_audit_entries: {
        parameters: {
            query?: {
                action?: components["schemas"]["AuditAction"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AuditEntryOutput_"];
                };
            };
            /** @description A refusal or a failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
